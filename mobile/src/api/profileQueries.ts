import type { AccountSearch, ProfileDetail, ShowTab } from '@contract/social';
import { keepPreviousData, queryOptions, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useDebounced } from '@/hooks/useDebounced';
import { useMe, useSessionStore } from '@/store/sessionStore';
import { pagedBy } from './paging';
import { queryClient } from './queryClient';
import { reload } from './reload';
import {
  fetchAccounts,
  fetchFollowedIds,
  fetchProfile,
  fetchTab,
  nullIfGone,
  sendFollow,
} from './socialCalls';
import { createToggle } from './toggles';

const FOLLOWS_KEY = ['follows'];
const profileKey = (id?: string) => ['profile', id];
export const everyonesTabKey = (tab: ShowTab) => [`${tab} shows`];
export const tabKey = (tab: ShowTab, id = useSessionStore.getState().me?.id) => [...everyonesTabKey(tab), id];

export const useProfile = (id: string) =>
  useQuery({
    queryKey: profileKey(id),
    queryFn: ({ signal }) => fetchProfile(id, signal).catch(nullIfGone),
    staleTime: 0,
    meta: { offline: true },
  });

export function useTab(id: string, tab: ShowTab) {
  const isMine = useMe().id === id;
  return useInfiniteQuery({
    queryKey: tabKey(tab, id),
    ...pagedBy((page) => fetchTab(id, tab, page)),
    staleTime: 0,
    meta: { offline: isMine },
  });
}

/** Keeps one's own profile loaded, so that it can be read offline without having been opened. */
export function useOwnTabs(): void {
  const { id } = useMe();
  useProfile(id);
  useTab(id, 'posted');
  useTab(id, 'liked');
  useTab(id, 'attending');
}

/** Loads a tab and its count again. The account is the signed-in one unless another is named. */
export function refreshTab(tab: ShowTab, id = useSessionStore.getState().me?.id): void {
  for (const queryKey of [profileKey(id), tabKey(tab, id)]) reload(queryKey);
}

/** Bands and venues by name, as it is typed. There is no data while the text is empty. */
export function useAccountSearch(text: string, narrowing: Partial<Omit<AccountSearch, 'q'>> = {}) {
  const search = { ...narrowing, q: useDebounced(text.trim()) };
  return useQuery({
    queryKey: ['account search', search],
    queryFn: async ({ signal }) => (await fetchAccounts(search, signal)).users,
    enabled: search.q !== '',
    placeholderData: search.q === '' ? undefined : keepPreviousData,
  });
}

export const followedIdsQuery = queryOptions({
  queryKey: FOLLOWS_KEY,
  queryFn: async ({ signal }) => (await fetchFollowedIds(signal)).ids,
  meta: { offline: true },
});

const isFollowingFilter = (part: unknown) =>
  part instanceof Object && 'following' in part && part.following === true;

const { flip: flipFollow, useWish: useFollowWish } = createToggle(async (id, following) => {
  await sendFollow(id, following);
  queryClient.setQueryData<ProfileDetail | null>(
    profileKey(id),
    (profile) => profile && { ...profile, following },
  );
  for (const queryKey of [profileKey(id), FOLLOWS_KEY]) reload(queryKey);
  void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey.some(isFollowingFilter) });
});

export function useFollow({ id, following }: ProfileDetail) {
  return {
    isOn: useFollowWish(id)?.isOn ?? following,
    toggle: () => flipFollow(id, (pending) => ({ isOn: !(pending?.isOn ?? following) })),
  };
}
