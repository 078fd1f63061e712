import type { ShowEdit, ShowFields } from '@contract/showInput';
import { taggedBandIds } from '@contract/shows';
import type { Act } from '@contract/shows';
import { isoOf } from '@contract/time';
import { findUsers } from '../accounts/users';
import type { Scope } from '../context';
import { invalid } from '../http/failure';
import { findOwnMedia } from '../media/attachments';
import { requirePlace, showPlaceOf } from './placing';
import { newShow } from './storedShow';
import type { StoredShow } from './storedShow';
import { checkTimes, editedTimes, timesIn } from './timing';

async function requireFlyer(scope: Scope, ownerId: string, url: string) {
  const flyer = await findOwnMedia(scope, ownerId, url);
  if (flyer?.kind !== 'image') throw invalid({ flyerUrl: 'The flyer must be an image that you uploaded' });
  return flyer;
}

async function requireGallery(scope: Scope, ownerId: string, urls: string[]) {
  const gallery = [];
  for (const url of new Set(urls)) {
    const media = await findOwnMedia(scope, ownerId, url);
    if (!media) throw invalid({ mediaUrls: 'Only files that you uploaded can be added' });
    gallery.push(media);
  }
  if (gallery.length > 1 && gallery.some(({ kind }) => kind === 'video')) {
    throw invalid({ mediaUrls: 'Add either more images or one video' });
  }
  return gallery;
}

async function requireLineup(scope: Scope, acts: NonNullable<ShowFields['lineup']>, show: StoredShow) {
  const accounts = await findUsers(
    scope,
    acts.flatMap((act) => act.userId ?? []),
  );
  const lineup: Act[] = [];
  for (const { name = '', userId = null } of acts) {
    const band = userId === null ? undefined : accounts.get(userId);
    const mayBeTagged =
      band && ((band.accountType === 'band' && !band.hidden) || taggedBandIds(show).includes(band.id));
    if (userId !== null && !mayBeTagged) throw invalid({ lineup: 'Only band accounts can be tagged' });
    if (!band || !lineup.some((act) => act.userId === userId))
      lineup.push({ name: band?.displayName ?? name, userId });
  }
  return lineup;
}

/** The show as this edit would leave it. Nothing is saved, and the venue link is left to its own rule. */
export async function draftEdit(scope: Scope, show: StoredShow, edit: ShowEdit): Promise<StoredShow> {
  const {
    flyerUrl,
    mediaUrls,
    lineup,
    placeId,
    startsAt,
    endsAt,
    doorsAt,
    genres,
    venueId,
    version,
    repeat,
    ...plain
  } = edit;
  const edited = { ...show, ...plain };
  if (flyerUrl && flyerUrl !== show.flyer.url)
    edited.flyer = await requireFlyer(scope, show.ownerId, flyerUrl);
  if (mediaUrls) edited.media = await requireGallery(scope, show.ownerId, mediaUrls);
  if (lineup) edited.lineup = await requireLineup(scope, lineup, show);
  if (genres) edited.genres = [...new Set(genres)];
  // A client that sends back the instant it read has not thereby announced a time.
  if (startsAt && startsAt !== isoOf(show.startsAt)) edited.timeTba = false;
  if (placeId && placeId !== show.placeId) {
    Object.assign(edited, showPlaceOf(await requirePlace(scope, placeId, show.ownerId)));
  }
  Object.assign(edited, editedTimes(show, { startsAt, endsAt, doorsAt }, edited.timeZone));
  checkTimes(edited, scope.now(), show);
  return edited;
}

/** The show that these fields describe, checked but not saved. */
export async function draftShow(scope: Scope, ownerId: string, fields: ShowFields): Promise<StoredShow> {
  const place = await requirePlace(scope, fields.placeId, ownerId);
  const essentials = newShow(scope.now(), {
    ownerId,
    title: fields.title,
    venueName: fields.venueName,
    flyer: await requireFlyer(scope, ownerId, fields.flyerUrl),
    ...showPlaceOf(place),
    ...timesIn(place.timeZone, fields),
  });
  checkTimes(essentials, scope.now());
  return draftEdit(scope, essentials, fields);
}
