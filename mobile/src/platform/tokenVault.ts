import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';

export const readToken = (): Promise<string | null> => SecureStore.getItemAsync(KEY);
export const keepToken = (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token);
export const forgetToken = (): Promise<void> => SecureStore.deleteItemAsync(KEY);
