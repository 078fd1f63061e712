import { useMutation, useQuery } from '@tanstack/react-query';
import { endSession, rememberMe, startSession } from '@/store/sessionStore';
import {
  changeMe,
  changePassword,
  deleteMe,
  fetchMe,
  revokeSession,
  signIn,
  signInWithGoogle,
  signUp,
} from './accountCalls';
import { queryClient } from './queryClient';

const ACCOUNT_KEY = ['account'];

/** Keeps `useMe` in step with changes made elsewhere: on another phone, or by the operator. */
export function useAccountRefresh(): void {
  useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: async ({ signal }) => {
      const me = await fetchMe(signal);
      await rememberMe(me);
      return me;
    },
  });
}

/** Saves changes to the signed-in account. */
export const useChangeMe = () =>
  useMutation({
    // One at a time, so that the last tap is the one that stays.
    scope: { id: 'account' },
    mutationFn: changeMe,
    onSuccess: async (me) => {
      await queryClient.cancelQueries({ queryKey: ACCOUNT_KEY });
      await rememberMe(me);
      void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey.includes(me.id) });
    },
  });

export const useSignIn = () => useMutation({ mutationFn: signIn, onSuccess: startSession });
export const useSignUp = () => useMutation({ mutationFn: signUp, onSuccess: startSession });
export const useGoogleSignIn = () => useMutation({ mutationFn: signInWithGoogle, onSuccess: startSession });
export const useChangePassword = () => useMutation({ mutationFn: changePassword });
export const useDeleteMe = (onDeleted: () => void) =>
  useMutation({ mutationFn: deleteMe, onSuccess: () => endSession('left').then(onDeleted) });

/** Never waits for the server: with no connection, the phone still forgets the only copy of the token. */
export async function signOut(): Promise<void> {
  await Promise.allSettled([revokeSession(), endSession('left')]);
}
