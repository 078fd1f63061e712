import { useMutation, useQuery } from '@tanstack/react-query';
import { rememberMe } from '@/store/sessionStore';
import { changeMe, fetchMe } from './accountCalls';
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
