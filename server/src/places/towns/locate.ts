import zoneOnMap from '@photostructure/tz-lookup';
import { haversineKm } from '@contract/geo';
import type { Coordinates } from '@contract/geo';
import { builtUpRadiusKm } from '@contract/places';
import type { Town, Towns } from './queries';

// The map of zones is coarse at borders, where a nearby town knows better.
const TOWN_ZONE_KM = 15;

/**
 * The town that people would say a point is in, with the zone at that point. A city outweighs a nearer village,
 * but not from across a border.
 */
export function townAt(towns: Towns, point: Coordinates): Town {
  const measured = towns.around(point).map((town) => ({ town, km: haversineKm(point, town) }));
  const nearest = measured.reduce((best, next) => (next.km < best.km ? next : best));
  const remoteness = ({ town, km }: typeof nearest) => km / builtUpRadiusKm(town.population);
  const isCandidate = ({ town }: typeof nearest) =>
    !town.isDistrict && town.region === nearest.town.region && town.timeZone === nearest.town.timeZone;
  const { town } = measured
    .filter(isCandidate)
    .reduce(
      (best, next) => (best.town.isDistrict || remoteness(next) < remoteness(best) ? next : best),
      nearest,
    );
  return nearest.km <= TOWN_ZONE_KM ? town : { ...town, timeZone: zoneOnMap(point.lat, point.lng) };
}

/** In the town or on its outskirts. */
export const liesIn = (town: Town, point: Coordinates): boolean =>
  haversineKm(town, point) <= 3 + 1.5 * builtUpRadiusKm(town.population);

export const townText = ({ name, region, country }: Town): string =>
  [name, region === name ? '' : region, country].filter(Boolean).join(', ');
