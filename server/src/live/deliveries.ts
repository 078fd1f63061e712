import { isInArea } from '@contract/geo';
import type { Scope } from '../context';
import { cellOf, cellsAround } from '../feed/globe';
import { noticesBetween, toNotice } from '../notices/queries';
import { findShows } from '../shows/queries';
import { toShow } from '../shows/storedShow';
import type { StoredShow } from '../shows/storedShow';
import { canSee } from '../shows/visibility';
import type { LoggedChange, ShowChange } from './changeLog';
import { frame } from './stream';
import type { Stream } from './stream';

// Streams are filed by topic (a cell, a watched id, a user), so that a change visits only those it may concern.
export type Topic = string | number;
const EVERYWHERE = 'everywhere';
export const inboxOf = (userId: string): Topic => `inbox ${userId}`;

export const topicsOf = ({ viewer, area, watched }: Stream): Topic[] => [
  inboxOf(viewer.id),
  ...watched,
  ...(area ? cellsAround(area) : [EVERYWHERE]),
];

export interface Audience {
  streamsOn(topic: Topic): Iterable<Stream>;
  /** Set when the audience is one user, whose notices are then the only ones read. */
  onlyUserId?: string;
}

const isWatching = ({ watched }: Stream, change: ShowChange) =>
  watched.some((id) => id === change.showId || change.accountIds.includes(id));

function streamsConcerned(audience: Audience, change: ShowChange): Set<Stream> {
  const concerned = new Set<Stream>();
  for (const topic of [EVERYWHERE, change.showId, ...change.accountIds, ...change.spots.map(cellOf)]) {
    for (const stream of audience.streamsOn(topic)) {
      const { area } = stream;
      if (!area || change.spots.some((spot) => isInArea(area, spot)) || isWatching(stream, change))
        concerned.add(stream);
    }
  }
  return concerned;
}

interface Delivery {
  id: number;
  showId: string;
  streams: Iterable<Stream>;
  frameFor(stream: Stream, show: StoredShow | undefined): Buffer | undefined;
}

function showDelivery(change: ShowChange & { id: number }, streams: Set<Stream>): Delivery {
  const { id, showId } = change;
  let whole: Buffer | undefined;
  let removal: Buffer | undefined;
  return {
    id,
    showId,
    streams,
    frameFor(stream, show) {
      const isInView = show && (!stream.area || isInArea(stream.area, show) || isWatching(stream, change));
      return isInView && canSee(stream.viewer, show)
        ? (whole ??= frame(id, change.kind === 'created' ? 'show.created' : 'show.updated', toShow(show)))
        : (removal ??= frame(id, 'show.removed', { id: showId }));
    },
  };
}

function showDeliveries(audience: Audience, changes: LoggedChange[]): Delivery[] {
  const showChanges = changes.filter((change) => 'showId' in change);
  const lastChangeOf = new Map(showChanges.map((change) => [change.showId, change]));
  return showChanges.flatMap((change) => {
    // The show's next event carries the count too.
    if (change.kind === 'rsvp' && lastChangeOf.get(change.showId) !== change) return [];
    const streams = streamsConcerned(audience, change);
    return streams.size > 0 ? showDelivery(change, streams) : [];
  });
}

async function noticeDeliveries(
  scope: Scope,
  audience: Audience,
  changes: LoggedChange[],
): Promise<Delivery[]> {
  const ids = changes.filter(({ kind }) => kind === 'notice').map(({ id }) => id);
  if (ids.length === 0) return [];
  const notices = await noticesBetween(scope, Math.min(...ids), Math.max(...ids), audience.onlyUserId);
  return [...notices.values()].map(({ row, seenBy }) => ({
    id: row.id,
    showId: row.showId,
    streams: [...seenBy.keys()].flatMap((userId) => [...audience.streamsOn(inboxOf(userId))]),
    frameFor: ({ viewer }, show) =>
      show && canSee(viewer, show)
        ? frame(row.id, 'notice', toNotice(row, show.title, seenBy.get(viewer.id) ?? false))
        : undefined,
  }));
}

/** What each stream is owed for these changes, by the shows and the rules of this moment. */
export async function framesOwed(scope: Scope, audience: Audience, changes: LoggedChange[]) {
  const deliveries = [
    ...showDeliveries(audience, changes),
    ...(await noticeDeliveries(scope, audience, changes)),
  ];
  const shows = await findShows(scope, [...new Set(deliveries.map(({ showId }) => showId))]);

  const owed = new Map<Stream, Buffer[]>();
  for (const { id, showId, streams, frameFor } of deliveries.sort((a, b) => a.id - b.id)) {
    for (const stream of streams) {
      const next = stream.position < id && frameFor(stream, shows.get(showId));
      if (next && !owed.get(stream)?.push(next)) owed.set(stream, [next]);
    }
  }
  return owed;
}
