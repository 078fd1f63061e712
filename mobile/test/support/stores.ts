import AsyncStorage from '@react-native-async-storage/async-storage';

const stores = new Set();

/** The real zustand, with a note kept of each store that the app makes. */
export function recordingZustand() {
  const zustand = jest.requireActual('zustand');
  const create = (initialise) => {
    if (!initialise) return create;
    const store = zustand.create(initialise);
    stores.add(store);
    return store;
  };
  return { ...zustand, create };
}

/** Leaves every store as a new process would find it: empty, then loaded from the phone's storage. */
export async function reloadStores() {
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  for (const store of stores) store.setState(store.getInitialState(), true);
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(stored);
  for (const store of stores) await store.persist?.rehydrate();
}
