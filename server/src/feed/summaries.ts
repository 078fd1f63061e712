import { DISTANCE_KM, MAX_COUNTED } from '@contract/feed';
import type { FeedFilters, Pin, Widening } from '@contract/feed';
import type { Coordinates } from '@contract/geo';
import { isoOf } from '@contract/time';
import type { Cell } from './cell';
import { gapOfKm, kmOfGap } from './globe';
import type { Search } from './search';

export function countMatches(cells: Cell[], search: Search): number {
  let count = 0;
  for (const cell of cells) if (count <= MAX_COUNTED) cell.scan(search, () => ++count <= MAX_COUNTED);
  return count;
}

export function pinsOfMatches(cells: Cell[], search: Search): Pin[] {
  const pins = new Map<Coordinates, Pin>();
  for (const cell of cells) {
    cell.scan(search, ({ spot, startsAt }) => {
      const pin = pins.get(spot);
      if (pin) pin.count += 1;
      else pins.set(spot, { ...spot, count: 1, firstStartsAt: isoOf(startsAt) });
      return true;
    });
  }
  return [...pins.values()];
}

/** The smallest distance, from `leastKm` up to the search's own, that has shows. */
function smallestReach(cells: Cell[], search: Search, leastKm: number) {
  let nearestGap = Infinity;
  const enough = gapOfKm(leastKm);
  for (const cell of cells)
    cell.scan(search, (_listing, gap) => (nearestGap = Math.min(nearestGap, gap)) > enough);
  if (nearestGap === Infinity) return undefined;

  const km = Math.min(Math.max(leastKm, Math.ceil(kmOfGap(nearestGap))), DISTANCE_KM.max);
  return { km, count: countMatches(cells, { ...search, maxGap: gapOfKm(km) }) };
}

/** The smallest change that finds shows: the same dates farther away, else more dates, else both. */
export async function findWidening(
  filters: FeedFilters,
  look: (filters: FeedFilters) => Promise<{ cells: Cell[]; search: Search }>,
): Promise<Widening | null> {
  const { when, from, to, ...anyDate } = filters;
  const ranges: [Widening['dates'], FeedFilters][] = [['same', filters]];
  if (when && when !== 'week') ranges.push(['week', { ...anyDate, when: 'week' }]);
  if (when ?? from ?? to) ranges.push(['any', anyDate]);

  let both: Widening | null = null;
  for (const [dates, range] of ranges) {
    const { cells, search } = await look({ ...range, km: DISTANCE_KM.max });
    const reach = smallestReach(cells, search, filters.km);
    if (!reach) continue;
    if (dates === 'same' || reach.km === filters.km) return { dates, ...reach };
    both ??= { dates, ...reach };
  }
  return both;
}
