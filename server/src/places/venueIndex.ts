import type { Place } from '@contract/places';
import type { Work } from '../context';
import { insertRows } from '../db/batches';
import { keyRows } from './sites/keyIndex';

/** Makes an account's public address, or its lack of one, what suggestions find by its name and street. */
export async function indexVenue(
  { db }: Work,
  { id, displayName }: { id: string; displayName: string },
  publicPlace: Place | null,
): Promise<void> {
  await db.deleteFrom('venueKeys').where('id', '=', id).execute();
  if (!publicPlace) return;
  const street = publicPlace.address.replace(publicPlace.town, '');
  await insertRows(db, 'venueKeys', keyRows({ ...publicPlace, id }, [displayName, ...street.split(',')]));
}
