import type { Database } from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import { EARTH_RADIUS_KM, toRadians } from '@contract/geo';
import type { Coordinates } from '@contract/geo';
import type { Bounds } from '@contract/places';
import type { Flag } from '../../db/tables';
import { NEARNESS, WHOLE_NAME_POINTS } from '../ranking';
import { LARGE_TOWN, ROUGH_UNITS_A_DEGREE, stripOf, UNITS_A_DEGREE } from './format';

export interface Town extends Coordinates {
  id: number;
  name: string;
  region: string;
  country: string;
  timeZone: string;
  population: number;
  isDistrict: Flag;
}

export interface RankedTown extends Town {
  score: number;
  isWholeName: Flag;
}

/** Both ends are included. */
export type KeyRange = readonly [from: string, to: string];

interface NameSearch {
  name: KeyRange;
  wholeName: string;
  area: KeyRange | undefined;
  near: Coordinates | undefined;
}

const MOST_NAMESAKES = 12;
const WIDENING_DEGREES = [0.3, 1.5, 10, 360];
const MOST_NEIGHBOURS = 600;
const NEIGHBOURS_KEPT = 20_000;
// One or two letters begin tens of thousands of names, so they rank only the towns of 10,000 or more.
const SHORT_PREFIX = { letters: 2, leastTenths: 40 };
const WIDE_VIEW_SQUARE_DEGREES = 30;
const NEARNESS_A_ROUGH_UNIT = (toRadians(1 / ROUGH_UNITS_A_DEGREE) * EARTH_RADIUS_KM) / NEARNESS.halvedAtKm;

/** Makes whole towns of the ids that an inner query has narrowed to a few. */
const townsOf = (found: string) => `
  select found.*, name, region, country, timeZone, population, isDistrict,
    lat / ${UNITS_A_DEGREE}.0 as lat, lng / ${UNITS_A_DEGREE}.0 as lng
  from (${found}) as found cross join towns on towns.id = found.id cross join areas on areas.id = areaId`;

const namedTowns = (condition: string) =>
  townsOf(`
    select townId as id, key = :wholeName as isWholeName,
      tenths / 10.0 + (key = :wholeName) * ${WHOLE_NAME_POINTS}
        + :nearness / (1 + (lat - :lat) * (lat - :lat) * :latWeight + (lng - :lng) * (lng - :lng) * :lngWeight) as score
    from townNames where key between :from and :to and (tenths >= :leastTenths or key = :wholeName) ${condition}
    order by score desc limit ${MOST_NAMESAKES}`);

// SQLite plans a statement anew on each run if its limit is a bare parameter.
const IN_BOUNDS =
  'lng between :west and :east and lat between :south and :north order by population desc limit :limit + 0';

export function townQueries(file: Database) {
  const byId = file.prepare<[number], Town>(townsOf('select ? as id'));
  const byName = file.prepare<object, RankedTown>(namedTowns(''));
  const byNameInArea = file.prepare<object, RankedTown>(
    namedTowns('and areaId in (select areaId from areaNames where key between :areaFrom and :areaTo)'),
  );
  const areaNamed = file.prepare<[string, string]>('select 1 from areaNames where key between ? and ?');
  const inStrips = file.prepare<object, Town>(
    townsOf(
      `select id from towns indexed by townsByStrip where strip in (select value from json_each(:strips)) and ${IN_BOUNDS}`,
    ),
  );
  const largeInBounds = file.prepare<object, Town>(
    townsOf(`select id from towns indexed by largeTowns where population >= ${LARGE_TOWN} and ${IN_BOUNDS}`),
  );

  /** The largest towns. Wide bounds leave the small ones unread, so that no call is slow. */
  function within({ south, west, north, east }: Bounds, limit: number): Town[] {
    const isWide = (north - south) * (east - west) > WIDE_VIEW_SQUARE_DEGREES;
    const first = stripOf(south);
    return (isWide ? largeInBounds : inStrips).all({
      strips: JSON.stringify(Array.from({ length: stripOf(north) - first + 1 }, (_, step) => first + step)),
      south: south * UNITS_A_DEGREE,
      west: west * UNITS_A_DEGREE,
      north: north * UNITS_A_DEGREE,
      east: east * UNITS_A_DEGREE,
      limit,
    });
  }

  const neighbours = new LRUCache<string, Town[]>({
    maxSize: NEIGHBOURS_KEPT,
    sizeCalculation: (found) => found.length,
    memoMethod(square) {
      const [lat = 0, lng = 0] = square.split(' ').map(Number);
      for (const degrees of WIDENING_DEGREES) {
        const across = degrees / Math.max(Math.cos(toRadians(lat)), 0.3);
        const bounds = { south: lat - degrees, west: lng - across, north: lat + degrees, east: lng + across };
        const found = within(bounds, MOST_NEIGHBOURS);
        if (found.length > 0) return found;
      }
      throw new Error('The gazetteer holds no towns');
    },
  });

  return {
    withId: (id: number) => byId.get(id),

    hasArea: (name: KeyRange) => areaNamed.get(...name) !== undefined,

    named({ name: [from, to], wholeName, area, near }: NameSearch): RankedTown[] {
      const { lat, lng } = near ?? { lat: 0, lng: 0 };
      return (area ? byNameInArea : byName).all({
        from,
        to,
        wholeName,
        leastTenths: from.length <= SHORT_PREFIX.letters ? SHORT_PREFIX.leastTenths : 0,
        areaFrom: area?.[0],
        areaTo: area?.[1],
        nearness: near ? NEARNESS.points : 0,
        lat: lat * ROUGH_UNITS_A_DEGREE,
        lng: lng * ROUGH_UNITS_A_DEGREE,
        latWeight: NEARNESS_A_ROUGH_UNIT ** 2,
        lngWeight: (NEARNESS_A_ROUGH_UNIT * Math.cos(toRadians(lat))) ** 2,
      });
    },

    within,

    around: ({ lat, lng }: Coordinates) => neighbours.memo(`${lat.toFixed(1)} ${lng.toFixed(1)}`),
  };
}
export type Towns = ReturnType<typeof townQueries>;
