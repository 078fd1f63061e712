import * as z from 'zod';
import type { PageQuery } from '@contract/paging';
import { pageOf, readCursor } from '../http/cursor';
import type { ShowRef } from '../shows/showJson';
import type { Cell } from './cell';
import { kmOfGap } from './globe';
import type { Search } from './search';

const keySchema = z.object({ startsAt: z.int(), gap: z.number(), id: z.string() });
type Key = z.infer<typeof keySchema>;

const inFeedOrder = (a: Key, b: Key) =>
  a.startsAt - b.startsAt || a.gap - b.gap || Number(a.id > b.id) - Number(a.id < b.id);

export function pageOfMatches(cells: Cell[], search: Search, { cursor, limit }: PageQuery) {
  const after = readCursor(cursor, keySchema);
  const rest = after ? { ...search, from: Math.max(search.from, after.startsAt) } : search;
  const best: (Key & ShowRef)[] = [];

  for (const cell of cells) {
    cell.scan(rest, ({ id, startsAt, version, rsvpCount }, gap) => {
      const match = { id, startsAt, gap, version, rsvpCount, distanceKm: 0 };
      const worstKept = best[limit];
      // Later shows with the same start can still be nearer.
      if (worstKept && inFeedOrder(match, worstKept) > 0) return startsAt === worstKept.startsAt;
      if (after && inFeedOrder(match, after) <= 0) return true;
      best.splice(best.findLastIndex((kept) => inFeedOrder(kept, match) < 0) + 1, 0, match);
      if (worstKept) best.pop();
      return true;
    });
  }

  for (const match of best) match.distanceKm = Math.round(kmOfGap(match.gap) * 1000) / 1000;
  return pageOf(best, limit, ({ startsAt, gap, id }): Key => ({ startsAt, gap, id }));
}
