import type { Show } from '@contract/shows';
import type { QueryKey } from '@tanstack/react-query';
import { queryClient } from './queryClient';

interface ShowList {
  shows?: Show[];
  pages?: ShowList[];
}

const showsIn = (list: ShowList | undefined): Show[] => list?.pages?.flatMap(showsIn) ?? list?.shows ?? [];

/** The newest copy of a show that a loaded list holds: any list, or the one with this key. */
export function findListedShow(id: string, queryKey?: QueryKey): Show | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => showsIn(state.data as ShowList | undefined))
    .filter((show) => show.id === id)
    .sort((a, b) => b.version - a.version)[0];
}
