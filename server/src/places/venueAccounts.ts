import type { Coordinates } from '@contract/geo';
import type { Place } from '@contract/places';
import { findUsers, publicPlaceOf } from '../accounts/users';
import type { Scope } from '../context';
import { keySearchOf } from './sites/keyIndex';
import { joinAddress } from './unstoredPlaces';

const findVenueIds = keySearchOf('venueKeys');

/** The public addresses of those accounts that have one. */
export async function loadVenuePlaces(scope: Scope, userIds: string[]): Promise<Place[]> {
  const users = await findUsers(scope, userIds);
  return [...users.values()].flatMap((user) => {
    const place = user.hidden ? null : publicPlaceOf(user);
    if (!place) return [];
    const name = user.displayName;
    return { ...place, kind: 'venue', label: joinAddress(name, place.address), name };
  });
}

export const searchVenueAccounts = async (scope: Scope, words: string[], points: Coordinates[]) =>
  loadVenuePlaces(scope, await findVenueIds(scope.db, words, points));
