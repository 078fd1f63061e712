import { isDeepStrictEqual } from 'node:util';
import type { Correction } from '@contract/imports';
import { townName } from '@contract/places';
import type { Place } from '@contract/places';
import type { SheetField } from '@contract/sheets';
import type { Clock } from '@contract/time';
import type { UserRow } from '../../accounts/tables';
import { showPlaceOf } from '../../shows/placing';
import type { StoredShow } from '../../shows/storedShow';
import { instantOf } from '../../zones';
import type { Reading } from '../readings';
import type { Precedent } from './precedents';
import type { PlacedEntry } from './spots';
import { differingTerms, termsOfEntry, termsOfShow, wallStartOf, withTermsOf } from './terms';
import type { Terms } from './terms';
import { fingerprintOf } from './tracks';
import type { EntryTrack } from './tracks';

const COLUMNS_BEHIND: [keyof Terms, SheetField[]][] = [
  ['clock', ['time', 'doors']],
  ['lengthMs', ['endTime']],
  ['doorsLeadMs', ['doors']],
  ['lineup', ['lineup', 'support']],
  ['genres', ['genres']],
  ['price', ['price']],
  ['ageLimit', ['ages']],
  ['ticketUrl', ['ticketUrl']],
  ['description', ['description']],
];

export interface KnownEntry extends PlacedEntry {
  track: EntryTrack | undefined;
  /** The show that the entry became, if it still exists. */
  show: StoredShow | undefined;
  /** Given for a new date of a series. */
  precedent: Precedent | undefined;
  correction: (Correction & { place: Place | undefined }) | undefined;
}

/** An entry, worked out as far as the show that it would be. */
export interface Draft extends KnownEntry {
  /** Its show, while that can still be changed. */
  live: StoredShow | undefined;
  /** The entry reads as it did when it was last applied. */
  isAsApplied: boolean;
  /** What the file says. */
  given: Terms;
  filledClock: Clock | null;
  /** What the file says, under the edits made in the app and the corrections made in the preview. */
  terms: Terms;
  edited: (keyof Terms)[];
  changes: (keyof Terms)[];
  zone: string;
  listedAt: number | null;
  startsAt: number | null;
}

export const isChangeable = (show: StoredShow | undefined, now: number): show is StoredShow =>
  show !== undefined && !show.cancelled && show.startsAt > now;

const filled = (terms: Terms, clock: Clock | null) => (clock && !terms.clock ? { ...terms, clock } : terms);

function corrected(terms: Terms, correction: KnownEntry['correction']): Terms {
  if (!correction) return terms;
  const { rowId, placeId, isSeparate, place, ...fields } = correction;
  const moved = place && {
    place: showPlaceOf(place),
    venueName: terms.venueName || (place.name ?? townName(place.town)),
  };
  return { ...terms, ...moved, ...fields };
}

export function drafterFor(owner: UserRow, reading: Reading, startTime: Clock | null, now: number) {
  const hasColumn = (field: SheetField) =>
    reading.format === 'calendar' || reading.columns.some((column) => column.field === field);
  const withoutColumn = COLUMNS_BEHIND.flatMap(([name, fields]) => (fields.some(hasColumn) ? [] : name));

  /** A sheet that has no column for something does not take it away. */
  function givenAgain(read: Terms, earlier: Terms): Terms {
    const isTime = (name: keyof Terms) => name === 'clock' || name.endsWith('Ms');
    return withTermsOf(
      read,
      earlier,
      withoutColumn.filter((name) => !isTime(name) || read[name] === null),
    );
  }

  return (known: KnownEntry): Draft => {
    const { entry, spot, track, show, correction, precedent } = known;
    const live = isChangeable(show, now) ? show : undefined;
    const applied = live && track?.applied;
    const isAsApplied = applied ? applied.fingerprint === fingerprintOf(entry) : false;
    const standing = live && termsOfShow(live);
    const keepsPlace = applied && (isAsApplied || !isDeepStrictEqual(standing?.place, applied.terms.place));
    const zone =
      (correction?.place ?? (keepsPlace ? live : spot.place))?.timeZone ??
      (entry.zone === 'UTC' ? undefined : entry.zone) ??
      reading.homeZone ??
      'UTC';

    const read = applied && isAsApplied ? applied.terms : termsOfEntry(entry, spot, owner, zone);
    const given = applied && !isAsApplied ? givenAgain(read, applied.terms) : read;
    const filledClock = given.clock ? null : (applied?.filledClock ?? startTime);
    let terms = filled(given, filledClock);
    const edited =
      applied && standing ? differingTerms(standing, filled(applied.terms, applied.filledClock)) : [];
    if (standing) terms = withTermsOf(terms, standing, edited);
    if (precedent) terms = withTermsOf(terms, precedent.terms, precedent.edited);
    terms = corrected(terms, correction);

    return {
      entry,
      spot,
      track,
      show,
      correction,
      precedent,
      edited,
      live,
      isAsApplied,
      given,
      filledClock,
      terms,
      zone,
      changes: standing ? differingTerms(standing, terms) : [],
      listedAt: entry.start ? instantOf(entry.start, entry.zone ?? zone) : null,
      startsAt: terms.night ? instantOf(wallStartOf(terms.night, terms.clock, owner), zone) : null,
    };
  };
}
