import { v5 as nameBasedId } from 'uuid';
import type { Media } from '@contract/media';
import type { Act } from '@contract/shows';
import type { UserRow } from '../../accounts/tables';
import { venueLinkFor } from '../../calendars/venueLink';
import type { ShowWrite } from '../../shows/save';
import { newShow } from '../../shows/storedShow';
import type { StoredShow } from '../../shows/storedShow';
import type { Draft } from '../planning/drafts';
import { timesOfTerms } from '../planning/terms';

export const cancelling = (show: StoredShow): ShowWrite => ({
  before: show,
  after: { ...show, cancelled: true },
});

/** A name keeps the account that was tagged for it in the app. */
function actsOf(names: string[], owner: UserRow, tagged: Act[]): Act[] {
  const self = owner.accountType === 'band' && !tagged.some(({ userId }) => userId === owner.id);
  const acts = self ? [...tagged, { name: owner.displayName, userId: owner.id }] : tagged;
  return names.map((name, position) => ({
    name,
    userId: names.indexOf(name) === position ? (acts.find((act) => act.name === name)?.userId ?? null) : null,
  }));
}

export function showWriteOf(
  draft: Draft,
  owner: UserRow,
  flyers: Map<string, Media>,
  now: number,
): ShowWrite {
  const { entry, spot, correction, terms, startsAt, live, changes } = draft;
  if (live && entry.cancelled) return cancelling(live);

  const { night, clock, lengthMs, doorsLeadMs, place, lineup, ...plain } = terms;
  const flyer = live?.flyer ?? draft.precedent?.flyer ?? flyers.get(terms.title);
  if (!place || startsAt === null || !flyer) throw new Error('An import tried to publish an unfinished row');
  const fields = {
    ...plain,
    ...place,
    flyer,
    timeTba: clock === null,
    lineup: actsOf(lineup, owner, live?.lineup ?? []),
  };
  const link = venueLinkFor(owner, (correction?.place ?? spot).venueId);
  if (!live) {
    const seriesId =
      entry.seriesKey === undefined ? null : nameBasedId(Buffer.from(entry.seriesKey), owner.id);
    const times = timesOfTerms(terms, startsAt, place.timeZone);
    return { after: newShow(now, { ...fields, ...times, ...link, ownerId: owner.id, seriesId }) };
  }
  const hasMoved = changes.some((name) => name === 'night' || name === 'clock' || name === 'place');
  const times = timesOfTerms(terms, hasMoved ? startsAt : live.startsAt, place.timeZone);
  return { before: live, after: { ...live, ...fields, ...times, ...(changes.includes('place') && link) } };
}
