import { KM_A_DEGREE, SAME_PLACE_KM, isInArea } from '@contract/geo';
import type { Coordinates } from '@contract/geo';
import type { Db } from '../db/tables';
import { cellsAround } from './globe';

/** The ids of the coming shows at this spot, or next door to it, that start between two instants. */
export async function showIdsAt(
  db: Db,
  { lat, lng }: Coordinates,
  from: number,
  to: number,
): Promise<string[]> {
  const area = { lat, lng, km: SAME_PLACE_KM };
  const degrees = SAME_PLACE_KM / KM_A_DEGREE;
  const onSameLatitude = await db
    .selectFrom('feedEntries')
    .select(['showId', 'lat', 'lng'])
    .where('cell', 'in', cellsAround(area))
    .where((entry) => entry.between('startsAt', from, to))
    .where((entry) => entry.between('lat', lat - degrees, lat + degrees))
    .execute();
  return onSameLatitude.filter((entry) => isInArea(area, entry)).map(({ showId }) => showId);
}
