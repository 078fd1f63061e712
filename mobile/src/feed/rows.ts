import { phaseOf } from '@contract/nights';
import type { Show } from '@contract/shows';
import type { Day } from '@contract/time';

const MOST_UNFOLDED = 2;

export type FeedRow = { key: string } & (
  | { kind: 'top' }
  | { kind: 'heading'; night: Day | 'onNow'; tonight: Day }
  | { kind: 'fold'; shows: Show[]; hasMore: boolean; isOpen: boolean }
  | { kind: 'show'; show: Show; isNew: boolean }
  | { kind: 'gap'; height: number; movedTo: Show | undefined }
);

interface Arrangement {
  shows: Show[];
  markedIds: string[];
  hasMore: boolean;
  tonight: Day;
  now: number;
  isUnfolded: boolean;
}

/** The list's rows: what is on now, then each night under its heading. There are none when no show is left. */
export function rowsOf({ shows, markedIds, hasMore, tonight, now, isUnfolded }: Arrangement): FeedRow[] {
  const onNow = shows.filter((show) => phaseOf(show, now) === 'onNow');
  const upcoming = shows.filter((show) => phaseOf(show, now) === 'upcoming');
  if (onNow.length + upcoming.length === 0) return [];

  const marked = new Set(markedIds);
  // The list holds its first visible row still, by key. So the key of a show that moves must change, or the view
  // would follow it, and a first row that never moves keeps a reader who is at the top there.
  const rows: FeedRow[] = [{ kind: 'top', key: 'top' }];
  const addShow = (show: Show) =>
    rows.push({
      kind: 'show',
      key: `${show.id} ${show.startsAt} ${show.placeId}`,
      show,
      isNew: marked.has(show.id),
    });

  const folds = onNow.length > MOST_UNFOLDED && (hasMore || upcoming.length > 0);
  if (onNow.length > 0) rows.push({ kind: 'heading', key: 'onNow', night: 'onNow', tonight });
  if (folds)
    rows.push({
      kind: 'fold',
      key: 'fold',
      shows: onNow,
      hasMore: hasMore && upcoming.length === 0,
      isOpen: isUnfolded,
    });
  if (isUnfolded || !folds) onNow.forEach(addShow);

  let night = '';
  for (const show of upcoming) {
    // Across a zone's border nights can overlap, and each still gets one heading.
    if (show.night > night) {
      night = show.night > tonight ? show.night : tonight;
      rows.push({ kind: 'heading', key: night, night, tonight });
    }
    addShow(show);
  }
  return rows;
}
