import type { Show } from '@contract/shows';

export interface ShowChange {
  id: string;
  /** Null when it was deleted or hidden, or left the area while nothing watched it. */
  show: Show | null;
  isNew: boolean;
  /** Its place in the server's log. The answer to one of this app's own calls has none. */
  eventId?: number;
}

/** A change laid over the copy that a screen holds, which may have more fields and may be the newer. */
export const newerOf = <Held extends Show>(held: Held, show: Show): Held =>
  show.version < held.version ? held : { ...held, ...show };

/** Updates the shows that a list already has. What joins or leaves it is for the list's own rules. */
export function withChanges<Held extends Show>(shows: Held[], changes: ShowChange[]): Held[] {
  return shows.map((held) =>
    changes.reduce((latest, { show }) => (show?.id === held.id ? newerOf(latest, show) : latest), held),
  );
}
