// A browser has no keychain; its storage is at least private to the server's origin.
import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'session-token';

export const readToken = (): Promise<string | null> => AsyncStorage.getItem(KEY);
export const keepToken = (token: string): Promise<void> => AsyncStorage.setItem(KEY, token);
export const forgetToken = (): Promise<void> => AsyncStorage.removeItem(KEY);
