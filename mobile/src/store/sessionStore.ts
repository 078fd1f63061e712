import { type Me, type Session, sessionSchema } from '@contract/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { forgetToken, keepToken, readToken } from '@/platform/tokenVault';
import { useThemeStore } from './themeStore';

const ACCOUNT_KEY = 'session-account';

/** `left` is the user's own doing; `expired` is the server's. */
type Ending = 'left' | 'expired';

interface SessionState {
  token: string | null;
  me: Me | null;
  hasLoaded: boolean;
  lastEnding: Ending | null;
}

export const useSessionStore = create<SessionState>(() => ({
  token: null,
  me: null,
  hasLoaded: false,
  lastEnding: null,
}));

/** The signed-in account, for anything behind the gate. */
export function useMe(): Me {
  const me = useSessionStore((state) => state.me);
  if (!me) throw new Error('useMe needs a signed-in user');
  return me;
}

const cleanUps = new Set<() => unknown>();

/** Registers something that must not outlive a session. Call it once, at the top level of a module. */
export function onSignOut(cleanUp: () => unknown): void {
  cleanUps.add(cleanUp);
}

export async function loadSession(): Promise<void> {
  try {
    const [token, account] = await Promise.all([readToken(), AsyncStorage.getItem(ACCOUNT_KEY)]);
    // The iOS keychain outlives an uninstall, so a token without its account is a fresh install.
    if (account) {
      const { user } = sessionSchema.parse({ token, user: JSON.parse(account) });
      useSessionStore.setState({ token, me: user });
    }
  } catch {
    // What an unreadable session kept must not pass to whoever signs in next.
    await endSession('expired');
  }
  useSessionStore.setState({ hasLoaded: true });
}

export async function startSession({ token, user }: Session): Promise<void> {
  await Promise.all([keepToken(token), AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(user))]);
  useThemeStore.setState({ choice: user.theme });
  useSessionStore.setState({ token, me: user, lastEnding: null });
}

/** Takes a newer copy of the signed-in account. One that arrives after signing out is dropped. */
export async function rememberMe(me: Me): Promise<void> {
  if (useSessionStore.getState().me?.id !== me.id) return;
  useSessionStore.setState({ me });
  await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(me));
}

export async function endSession(ending: Ending): Promise<void> {
  useSessionStore.setState({ token: null, me: null, lastEnding: ending });
  const steps = [forgetToken, () => AsyncStorage.removeItem(ACCOUNT_KEY), ...cleanUps];
  await Promise.allSettled(steps.map(async (step) => await step()));
}
