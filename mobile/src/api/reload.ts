import type { QueryKey } from '@tanstack/react-query';
import { queryClient } from './queryClient';

/** Invalidating alone would let a first load that began before the change stand as the answer. */
export function reload(queryKey: QueryKey): void {
  void queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }));
}

/** Asks again for whatever a screen could not load. */
export function reloadFailed(): void {
  void queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' });
}
