import { createHash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import type { Coordinates } from '@contract/geo';
import { foldText } from '@contract/text';
import { insertRows } from '../../db/batches';
import type { Db } from '../../db/tables';
import { keyOf } from '../keys';
import type { HouseRow, SiteRow } from '../tables';
import { liesIn, townAt, townText } from '../towns/locate';
import type { Town, Towns } from '../towns/queries';
import { joinAddress } from '../unstoredPlaces';
import { keyRows } from './keyIndex';

/** A venue, a street or a house, as a file gives it. What the file leaves out is empty. */
export interface AddressEntry extends Coordinates {
  name: string;
  number: string;
  street: string;
  city: string;
}

interface SiteBatch {
  sites: SiteRow[];
  houses: HouseRow[];
}

export interface SiteCounts {
  venues: number;
  streets: number;
  addresses: number;
}

// Namesakes within one square are one place: some 5 km for a street, 200 m for a venue.
const SQUARES_A_DEGREE = { street: 20, venue: 500 };
const squareOf = ({ lat, lng }: Coordinates, squares: number) =>
  `${Math.floor(lat * squares)} ${Math.floor(lng * squares)}`;

/** Turns entries into rows. An id follows from the entry alone, so a second import finds its rows there. */
export function siteBatcher(towns: Towns): (entries: AddressEntry[]) => SiteBatch {
  function describeSite({ name, street, city, lat, lng }: AddressEntry, square: string): SiteRow {
    const around = towns.around({ lat, lng });
    const located = townAt(towns, { lat, lng });
    const isCity = (near: Town) =>
      near.name.toLowerCase() === city.toLowerCase() && liesIn(near, { lat, lng });
    const town = city ? ([located, ...around].find(isCity) ?? { ...located, name: city }) : located;
    // An address in one cell goes on to its town and postcode.
    const parts = street.split(/\s*,\s*/);
    const end = parts.findIndex(
      (part, index) => index > 0 && (keyOf(part) === keyOf(town.name) || /^\d{4,}$/.test(part)),
    );
    const identity = [keyOf(name), keyOf(street), square].join('|');
    return {
      id: createHash('sha256').update(identity).digest('base64url').slice(0, 12),
      name: name || null,
      street: joinAddress(...(end < 0 ? parts : parts.slice(0, end))),
      town: townText(town),
      timeZone: town.timeZone,
      lat,
      lng,
    };
  }

  const recentSites = new LRUCache<string, SiteRow, () => SiteRow>({
    max: 50_000,
    memoMethod: (_identity, _stale, { context: describe }) => describe(),
  });

  return (entries) => {
    const sites = new Map<string, SiteRow>();
    const houses: HouseRow[] = [];
    function addSite(entry: AddressEntry) {
      const square = `${entry.city.toLowerCase()} ${squareOf(entry, SQUARES_A_DEGREE[entry.name ? 'venue' : 'street'])}`;
      const site = recentSites.memo(`${entry.name}|${entry.street}|${square}`, {
        context: () => describeSite(entry, square),
      });
      sites.set(site.id, site);
      return site.id;
    }
    for (const entry of entries) {
      const { name, number, street, lat, lng } = entry;
      if (name) addSite({ ...entry, street: street && `${number} ${street}`.trim() });
      if (!street || (name && !number)) continue;
      const siteId = addSite({ ...entry, name: '' });
      if (number) houses.push({ siteId, numberKey: foldText(number), number, lat, lng });
    }
    return { sites: [...sites.values()], houses };
  };
}

/** Counts only what was not there before. */
export async function saveSites(db: Db, { sites, houses }: SiteBatch): Promise<SiteCounts> {
  const added = await db
    .insertInto('sites')
    .values(sites)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .execute();
  await insertRows(
    db,
    'siteKeys',
    added.flatMap((site) => keyRows(site, [site.name ?? '', ...site.street.split(',')])),
  );
  const [newHouses] =
    houses.length > 0
      ? await db
          .insertInto('houses')
          .values(houses)
          .onConflict((conflict) => conflict.doNothing())
          .execute()
      : [];
  const venues = added.filter((site) => site.name).length;
  return {
    venues,
    streets: added.length - venues,
    addresses: Number(newHouses?.numInsertedOrUpdatedRows ?? 0),
  };
}
