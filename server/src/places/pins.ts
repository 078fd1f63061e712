import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { haversineKm } from '@contract/geo';
import { TOWN_REACH_KM } from '@contract/places';
import type { NewPin, Place } from '@contract/places';
import type { Scope, Work } from '../context';
import { prepared } from '../db/prepared';
import type { Bind } from '../db/prepared';
import { keyOf, keyOfWords, keyPrefixes, shortForm } from './keys';
import { townAt } from './towns/locate';
import type { Towns } from './towns/queries';
import { readTownEnding } from './typedText';
import { townCentre } from './unstoredPlaces';
import { loadVenuePlaces } from './venueAccounts';

const MOST_FOUND = 30;

const placeOfPin = (row: { place: string }): Place => JSON.parse(row.place);

/** The town that the label names, if the pin can be in it; the pin's position decides the rest. */
function townOfPin(towns: Towns, pin: NewPin) {
  const located = townAt(towns, pin);
  const named = readTownEnding(towns, pin.label, { near: pin, isFinished: true })?.towns ?? [];
  return (
    named.find((town) => haversineKm(town, pin) <= TOWN_REACH_KM && town.timeZone === located.timeZone) ??
    located
  );
}

export async function createPin({ db, now, gazetteer }: Work, ownerId: string, pin: NewPin): Promise<Place> {
  const id = randomUUID();
  const place: Place = {
    ...townCentre(townOfPin(gazetteer.towns, pin)),
    ...pin,
    placeId: `pin:${id}`,
    kind: 'pin',
    address: pin.label,
  };
  await db
    .insertInto('pins')
    .values({ id, ownerId, place: JSON.stringify(place), words: ` ${keyOf(pin.label)}`, createdAt: now() })
    .execute();
  return place;
}

/** A pin is its maker's alone, unless it is the address of their venue and they have called that public. */
export async function findPin(scope: Scope, id: string, userId: string): Promise<Place | undefined> {
  const row = await scope.db
    .selectFrom('pins')
    .innerJoin('users', 'users.id', 'ownerId')
    .select(['pins.place', 'ownerId', 'users.placeId'])
    .where('pins.id', '=', id)
    .executeTakeFirst();
  if (!row) return undefined;
  const place = placeOfPin(row);
  if (row.ownerId === userId) return place;
  return row.placeId === place.placeId ? (await loadVenuePlaces(scope, [row.ownerId]))[0] : undefined;
}

// A key holds only letters, digits and spaces, so it needs no escaping in a pattern.
const pinsHolding = prepared((db, bind: Bind<{ ownerId: string; prefix: string }>) =>
  db
    .selectFrom('pins')
    .select('place')
    .where(
      'ownerId',
      '=',
      bind(({ ownerId }) => ownerId),
    )
    .where(
      'words',
      'like',
      bind(({ prefix }) => `% ${prefix}%`),
    )
    .orderBy('createdAt', 'desc')
    .limit(sql.lit(MOST_FOUND)),
);

/** The user's own pins that hold the first of the words, newest first. */
export async function searchPins({ db }: Scope, ownerId: string, words: string[]): Promise<Place[]> {
  const first = words.slice(0, -1).find(shortForm);
  const prefixes = first ? [keyOfWords([first])] : keyPrefixes(words);
  const found = await Promise.all(prefixes.map((prefix) => pinsHolding(db, { ownerId, prefix })));
  return found.flat().map(placeOfPin);
}
