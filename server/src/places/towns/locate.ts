import zoneOnMap from '@photostructure/tz-lookup';
import { haversineKm, toRadians } from '@contract/geo';
import type { Coordinates } from '@contract/geo';
import { builtUpRadiusKm } from '@contract/places';
import type { Town, Towns } from './queries';

const WIDENING_DEGREES = [0.3, 1.5, 10, 360];
const MOST_NEIGHBOURS = 600;
// The map of zones is coarse at borders, where a nearby town knows better.
const TOWN_ZONE_KM = 15;

export function townsAround(towns: Towns, { lat, lng }: Coordinates): Town[] {
  for (const degrees of WIDENING_DEGREES) {
    const across = degrees / Math.max(Math.cos(toRadians(lat)), 0.3);
    const bounds = { south: lat - degrees, west: lng - across, north: lat + degrees, east: lng + across };
    const found = towns.within(bounds, MOST_NEIGHBOURS);
    if (found.length > 0) return found;
  }
  throw new Error('The gazetteer holds no towns');
}

/**
 * The town that people would say a point is in, with the zone at that point. A city outweighs a nearer village,
 * but not from across a border.
 */
export function townAmong(neighbours: Town[], point: Coordinates): Town {
  const measured = neighbours.map((town) => ({ town, km: haversineKm(point, town) }));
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

export const townAt = (towns: Towns, point: Coordinates): Town => townAmong(townsAround(towns, point), point);

/** In the town or on its outskirts. */
export const liesIn = (town: Town, point: Coordinates): boolean =>
  haversineKm(town, point) <= 3 + 1.5 * builtUpRadiusKm(town.population);

export const townText = ({ name, region, country }: Town): string =>
  [name, region === name ? '' : region, country].filter(Boolean).join(', ');
