import { DAY_MS } from '@contract/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { onSignOut } from '@/store/sessionStore';
import { queryClient } from './queryClient';

// Android cannot read back an AsyncStorage value of 2 MB.
const BYTE_BUDGET = 1_200_000;
const PAGES_KEPT = 3;
const MAX_AGE_MS = 30 * DAY_MS;

type StoredQuery = DehydratedState['queries'][number];

const isPaged = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;

/** The last good data, without a later failure to refresh it, and only the start of a long list. */
function abridge(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  const kept = isPaged(data)
    ? { ...data, pages: data.pages.slice(0, PAGES_KEPT), pageParams: data.pageParams.slice(0, PAGES_KEPT) }
    : data;
  return {
    ...query,
    state: {
      ...query.state,
      data: kept,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** The newest query of each subject comes first, so that many feeds cannot crowd out the one profile. */
function byImportance(queries: StoredQuery[]): StoredQuery[] {
  const counts = new Map<unknown, number>();
  return [...queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => {
      const [subject] = query.queryKey;
      const rank = counts.get(subject) ?? 0;
      counts.set(subject, rank + 1);
      return { query, rank };
    })
    .sort((a, b) => a.rank - b.rank)
    .map(({ query }) => query);
}

function serialize(client: PersistedClient): string {
  const encoder = new TextEncoder();
  const queries: StoredQuery[] = [];
  let room = BYTE_BUDGET;
  for (const query of byImportance(client.clientState.queries).map(abridge)) {
    const bytes = encoder.encode(JSON.stringify(query)).length;
    if (bytes > room) continue;
    room -= bytes;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: 'offline-cache', serialize });

export const offlineCache: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister,
  maxAge: MAX_AGE_MS,
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) => meta?.offline === true && state.data !== undefined,
  },
};

onSignOut(() => {
  queryClient.clear();
  return persister.removeClient();
});
