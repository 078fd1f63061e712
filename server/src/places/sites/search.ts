import type { Coordinates } from '@contract/geo';
import type { Place } from '@contract/places';
import type { Db } from '../../db/tables';
import { joinAddress } from '../unstoredPlaces';
import { keySearchOf } from './keyIndex';

const findSiteIds = keySearchOf('siteKeys');

/** Each site as a place: a street that has the house number becomes that house. */
export async function loadSites(db: Db, ids: string[], numberKey: string): Promise<Place[]> {
  if (ids.length === 0) return [];
  const rows = await db
    .selectFrom('sites')
    .leftJoin('houses', (join) => join.onRef('siteId', '=', 'id').on('numberKey', '=', numberKey))
    .selectAll('sites')
    .select(['number', 'houses.lat as houseLat', 'houses.lng as houseLng'])
    .where('id', 'in', ids)
    .execute();

  return rows.map(({ id, name, number, street, town, timeZone, ...position }) => {
    const address = joinAddress(number ? `${number} ${street}` : street, town);
    const kind = name ? 'venue' : number ? 'address' : 'street';
    return {
      placeId: number ? `site:${id}:${numberKey}` : `site:${id}`,
      label: joinAddress(name, address),
      lat: position.houseLat ?? position.lat,
      lng: position.houseLng ?? position.lng,
      timeZone,
      kind,
      town,
      address,
      name,
      approximate: kind === 'street',
      venueId: null,
    };
  });
}

export const searchSites = async (db: Db, words: string[], numberKey: string, points: Coordinates[]) =>
  loadSites(db, await findSiteIds(db, words, points), numberKey);
