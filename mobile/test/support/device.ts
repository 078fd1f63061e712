import { EventEmitter } from 'node:events';

type Permission = 'granted' | 'denied' | 'undetermined';

const permission = () => ({
  status: 'undetermined' as Permission,
  /** What the user answers when the app asks. */
  answer: 'granted' as Permission,
  canAskAgain: true,
  timesAsked: 0,
});

const newDevice = () => ({
  isOnline: true,
  keychain: new Map<string, string>(),
  location: {
    ...permission(),
    position: { lat: 36.1627, lng: -86.7816 } as { lat: number; lng: number } | null,
  },
  notifications: { ...permission(), scheduled: new Map(), shown: [] as object[] },
  /** What the next photo or document picker returns; empty is a cancelled picker. */
  picked: [] as { uri: string; [detail: string]: unknown }[],
  /** The ID token that Google's dialog returns; null is a cancelled dialog. */
  googleIdToken: null as string | null,
  sharedFiles: [] as string[],
  openedUrls: [] as string[],
  clipboard: '',
});

/** The state of the phone, new for each test. The stand-ins read and write it, and so may a test. */
export const device = newDevice();
export const resetDevice = () => Object.assign(device, newDevice());

export const deviceEvents = new EventEmitter().setMaxListeners(0);

export function listen(event: string, listener) {
  deviceEvents.on(event, listener);
  return { remove: () => void deviceEvents.off(event, listener) };
}

export const readPermission = async ({ status, canAskAgain }) => ({
  status,
  canAskAgain,
  granted: status === 'granted',
});

export function askPermission(state) {
  state.timesAsked += 1;
  if (state.status !== 'granted' && state.canAskAgain) state.status = state.answer;
  return readPermission(state);
}

export async function takePicked() {
  const assets = device.picked.splice(0);
  return assets.length > 0 ? { canceled: false, assets } : { canceled: true, assets: null };
}
