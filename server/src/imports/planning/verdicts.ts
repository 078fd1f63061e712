import type { ImportRow, Offer } from '@contract/imports';
import type { Draft } from './drafts';
import type { Lookalike } from './lookalikes';
import type { EntryTrack } from './tracks';

/**
 * With an offer and no problem, a row is applied unless it is left out; with both, only if it is ticked. A problem
 * alone skips it, and with neither it is unchanged.
 */
export interface Verdict {
  offer?: Offer;
  problem?: string | undefined;
  needs?: ImportRow['needs'];
  /** Why the row's show should perhaps be cancelled, which only its owner can decide. */
  withdrawn?: string | undefined;
  /** It is a new date of a series that was left out. */
  followsSeries?: boolean;
}

interface Circumstances {
  now: number;
  readAt: number;
  lookalike: Lookalike | undefined;
  seriesChoice: NonNullable<EntryTrack['series']>['whole'] | undefined;
}

const LEFT_OUT = 'You left this out';

function forListedShow({ entry, track, changes, isAsApplied }: Draft, { readAt }: Circumstances): Verdict {
  const offer = entry.cancelled ? 'cancel' : changes.length > 0 ? 'update' : undefined;
  if (offer && !isAsApplied && (track?.applied?.readAt ?? 0) > readAt) {
    return { problem: 'A later import has changed this show' };
  }
  if (!entry.cancelled && entry.withheld && entry.withheld.kind !== track?.applied?.withheld) {
    return { offer, problem: entry.withheld.reason, withdrawn: entry.withheld.reason };
  }
  return offer ? { offer, problem: track?.declined === offer ? LEFT_OUT : undefined } : {};
}

/** Why an entry that has no show ahead should not get one unasked. */
function reasonToHold({ entry, track, show, given }: Draft, { lookalike, seriesChoice }: Circumstances) {
  if (track?.declined === 'create') return LEFT_OUT;
  if (track?.showId && !show) return 'You deleted this show';
  // An entry that comes back on another night has been booked again.
  if (show && given.night === track?.applied?.terms.night) {
    return show.cancelled ? 'Its show was cancelled' : 'Its show has already started';
  }
  if (entry.withheld && seriesChoice !== 'in') return entry.withheld.reason;
  return lookalike?.isOwnTwin ? `Already listed as “${lookalike.title}”` : undefined;
}

export function verdictOn(draft: Draft, circumstances: Circumstances): Verdict {
  const { entry, show, live, terms, startsAt, correction } = draft;
  if (entry.withheld?.kind === 'private')
    return { problem: entry.withheld.reason, withdrawn: 'Now marked private' };
  const dateIsSettled = !entry.problem || correction?.night || draft.isAsApplied;
  if (startsAt === null || !dateIsSettled)
    return { problem: entry.problem ?? 'It has no date', needs: 'date' };
  if (startsAt <= circumstances.now)
    return { problem: 'Its start has passed', withdrawn: 'Now dated in the past' };
  if (entry.cancelled && !live) return show?.cancelled ? {} : { problem: 'Marked as cancelled' };
  if (!terms.place && !entry.cancelled) {
    const { listed } = draft.spot;
    return { problem: listed ? `“${listed}” was not found on the map` : 'It has no place', needs: 'place' };
  }
  if (live) return forListedShow(draft, circumstances);
  if (draft.precedent?.hasEnded)
    return { offer: 'create', problem: 'You ended this series', followsSeries: true };
  if (!draft.track && circumstances.seriesChoice === 'out') {
    return { offer: 'create', problem: 'You left this series out', followsSeries: true };
  }
  return { offer: 'create', problem: reasonToHold(draft, circumstances) };
}
