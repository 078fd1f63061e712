import type { Database } from 'better-sqlite3';
import type { Coordinates } from '@contract/geo';
import { keyOf } from '../keys';

export interface Region {
  name: string;
  country: string;
  /** What people write after a town's name: "Georgia", "GA", "GA, USA", "United States". */
  spellings: string[];
}

export interface TownSource extends Coordinates {
  id: number;
  name: string;
  otherNames: string[];
  region: Region;
  timeZone: string;
  population: number;
  /** Part of a larger town. */
  isDistrict: boolean;
}

// Whole numbers take a third of the room of floating ones.
export const UNITS_A_DEGREE = 100_000;
export const ROUGH_UNITS_A_DEGREE = 100;
export const LARGE_TOWN = 50_000;
export const METROPOLIS = 1_000_000;
export const stripOf = (lat: number): number => Math.floor(lat * 4);

/** "Newcastle" is what everyone calls Newcastle upon Tyne, but few call Luanda "São Paulo". */
function handicapOf(spelling: string, name: string) {
  if (spelling === name) return 0;
  return name.split(/ upon | am | an der /).includes(spelling) ? 0.5 : 1.7;
}

const TABLES = `
  create table areas (id integer primary key, region text, country text, timeZone text);
  create table areaNames (key text, areaId integer, primary key (key, areaId)) without rowid;
  create table towns (
    id integer primary key, name text, areaId integer, strip integer, lat integer, lng integer,
    population integer, isDistrict integer
  );
  create table townNames (
    key text, townId integer, tenths integer, areaId integer, lat integer, lng integer, primary key (key, townId)
  ) without rowid;`;
const INDEXES = `
  create index townsByStrip on towns (strip, lng, population);
  create index largeTowns on towns (population desc, lat, lng) where population >= ${LARGE_TOWN};`;

export function writeTowns(file: Database, towns: Iterable<TownSource>): void {
  file.exec(TABLES);
  const addArea = file.prepare('insert into areas values (?, ?, ?, ?)');
  const addAreaName = file.prepare('insert or ignore into areaNames values (?, ?)');
  const addTown = file.prepare('insert into towns values (?, ?, ?, ?, ?, ?, ?, ?)');
  const addName = file.prepare('insert or ignore into townNames values (?, ?, ?, ?, ?, ?)');
  const areaIds = new Map<string, number>();

  function areaIdOf({ region, timeZone }: TownSource) {
    const identity = `${region.country} ${region.name} ${timeZone}`;
    let id = areaIds.get(identity);
    if (id === undefined) {
      id = areaIds.size;
      areaIds.set(identity, id);
      addArea.run(id, region.name, region.country, timeZone);
      for (const spelling of region.spellings) addAreaName.run(keyOf(spelling), id);
    }
    return id;
  }

  file.transaction(() => {
    for (const town of towns) {
      const { id, name, population } = town;
      const areaId = areaIdOf(town);
      const position = (units: number) => [Math.round(town.lat * units), Math.round(town.lng * units)];
      addTown.run(
        id,
        name,
        areaId,
        stripOf(town.lat),
        position(UNITS_A_DEGREE),
        population,
        Number(town.isDistrict),
      );
      for (const spelling of [name, ...town.otherNames]) {
        const points = Math.log10(Math.max(population, 100)) - handicapOf(spelling, name);
        addName.run(keyOf(spelling), id, Math.round(points * 10), areaId, position(ROUGH_UNITS_A_DEGREE));
      }
    }
    file.exec(INDEXES);
  })();
}
