import { phaseOf } from '@contract/nights';
import type { Show } from '@contract/shows';
import type { FeedRow } from './rows';

export interface RowInView {
  row: FeedRow;
  height: number;
}

/**
 * Keeps the place of each card that has left the screen through a removal or a move, so that the cards under it
 * stay where the reader's thumb is going. Out of view, such a gap goes with the next change.
 */
export function steadyRows(inView: RowInView[], rows: FeedRow[], shows: Show[], now: number): FeedRow[] {
  const indexOf = ({ key }: FeedRow) => rows.findIndex((row) => row.key === key);
  const staying = inView
    .filter(({ row }) => row.kind === 'show')
    .map(({ row }) => indexOf(row))
    .filter((index) => index >= 0);
  if (staying.length === 0) return rows;
  // A heading may stand between the last card that stays and one that has moved next to it.
  const nearby = rows.slice(Math.max(0, Math.min(...staying) - 2), Math.max(...staying) + 3);

  function standInFor({ row, height }: RowInView): FeedRow | undefined {
    if (row.kind === 'gap') return row;
    if (row.kind !== 'show' || phaseOf(row.show, now) === 'past') return undefined;
    const movedTo = shows.find(({ id }) => id === row.show.id);
    const isFolded = movedTo?.startsAt === row.show.startsAt;
    const isNearby = nearby.some((other) => other.kind === 'show' && other.show === movedTo);
    return isFolded || isNearby ? undefined : { kind: 'gap', key: row.key, height, movedTo };
  }

  const steady = [...rows];
  let place = Math.max(...inView.map(({ row }) => indexOf(row))) + 1;
  for (const seen of [...inView].reverse()) {
    const index = steady.findIndex(({ key }) => key === seen.row.key);
    const isOverGap = seen.row.kind === 'heading' && steady[place]?.kind === 'gap';
    const standIn = index >= 0 ? undefined : isOverGap ? seen.row : standInFor(seen);
    if (standIn) steady.splice(place, 0, standIn);
    if (index >= 0) place = index;
  }
  return steady;
}
