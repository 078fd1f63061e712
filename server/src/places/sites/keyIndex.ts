import { sql } from 'kysely';
import { toRadians } from '@contract/geo';
import type { Coordinates } from '@contract/geo';
import { endOfPrefix } from '../../db/prefix';
import { prepared } from '../../db/prepared';
import type { Bind } from '../../db/prepared';
import type { Db } from '../../db/tables';
import { isStreetType, keyOfWords, keyPrefixes, placeWords } from '../keys';
import type { KeyRow } from '../tables';

const WORDS_A_KEY = 5;
const KEYS_A_PHRASE = 6;
// Every look-up reads a bounded stretch of an index, so its cost does not grow with the number of addresses.
const MOST_FOUND = 24;
const MOST_READ_A_CELL = 100;
const CELLS_A_DEGREE = 2;

const cellOf = (lat: number, lng: number) =>
  Math.floor((lat + 90) * CELLS_A_DEGREE) * 1000 + Math.floor(((lng + 540) % 360) * CELLS_A_DEGREE);

/** A phrase is found from any of its words on: "The Red Lion" by "red lion" and by "lion". */
export function keyRows({ id, lat, lng }: Coordinates & { id: string }, phrases: string[]): KeyRow[] {
  const keys = phrases.map(placeWords).flatMap((words) =>
    words.slice(0, KEYS_A_PHRASE).map((_word, start) => {
      const rest = words.slice(start, start + WORDS_A_KEY + 2);
      return start > 0 && rest.every(isStreetType) ? '' : keyOfWords(rest);
    }),
  );
  return [...new Set(keys)].filter(Boolean).map((key) => ({ key, id, cell: cellOf(lat, lng), lat, lng }));
}

interface NearSearch extends Coordinates {
  prefix: string;
}

const HALF_CELL = 0.5 / CELLS_A_DEGREE;
const CORNERS = [-HALF_CELL, HALF_CELL].flatMap((north) =>
  [-HALF_CELL, HALF_CELL].map((east) => ({ north, east })),
);

/** Finds the ids under the longest run of the words that has any, and of too many, those nearest to the points. */
export function keySearchOf(table: 'siteKeys' | 'venueKeys') {
  const withPrefix = (db: Db, bind: Bind<{ prefix: string }>) =>
    db
      .selectFrom(table)
      .where(
        'key',
        '>=',
        bind(({ prefix }) => prefix),
      )
      .where(
        'key',
        '<',
        bind(({ prefix }) => endOfPrefix(prefix)),
      )
      .orderBy('key');

  const anywhere = prepared((db, bind: Bind<{ prefix: string }>) =>
    withPrefix(db, bind).select(['id', 'key']).limit(sql.lit(MOST_FOUND)),
  );

  const nearest = prepared((db, bind: Bind<NearSearch>) => {
    const cells = CORNERS.map(({ north, east }) => {
      const inCell = withPrefix(db, bind)
        .where(
          'cell',
          '=',
          bind(({ lat, lng }) => cellOf(lat + north, lng + east)),
        )
        .select(['id', 'lat', 'lng'])
        .limit(sql.lit(MOST_READ_A_CELL));
      return db.selectFrom(inCell.as('inCell')).selectAll();
    });
    const narrowing = bind(({ lat }) => Math.cos(toRadians(lat)));
    return db
      .selectFrom(cells.reduce((all, next) => all.unionAll(next)).as('around'))
      .select('id')
      .orderBy(
        sql`abs(lat - ${bind(({ lat }) => lat)}) + abs(lng - ${bind(({ lng }) => lng)}) * ${narrowing}`,
      )
      .limit(sql.lit(MOST_FOUND));
  });

  async function rowsUnder(db: Db, prefix: string, points: Coordinates[]) {
    const rows: { id: string }[] = await anywhere(db, { prefix });
    for (const { lat, lng } of rows.length < MOST_FOUND ? [] : points) {
      rows.push(...(await nearest(db, { prefix, lat, lng })));
    }
    return rows;
  }

  return async (db: Db, words: string[], points: Coordinates[]): Promise<string[]> => {
    // Most first words begin few keys. Those then answer for every longer run, which saves trips to the database.
    const firstKey = keyOfWords(words.slice(0, -1)).replace(/ .*/, ' ');
    const sameStart = firstKey ? await anywhere(db, { prefix: firstKey }) : undefined;
    const lookUp = (prefix: string) =>
      sameStart && sameStart.length < MOST_FOUND
        ? sameStart.filter(({ key }) => key.startsWith(prefix))
        : rowsUnder(db, prefix, points);

    const ids: string[] = [];
    for (let length = Math.min(words.length, WORDS_A_KEY); length > 0; length--) {
      const run = words.slice(0, length);
      const isUnfinished = length === words.length;
      for (const prefix of isUnfinished ? keyPrefixes(run) : [keyOfWords(run)].filter(Boolean)) {
        ids.push(...(await lookUp(prefix)).map(({ id }) => id));
      }
      // "main st a" may be Main Street Arts, but also Main Street in Athens.
      if (ids.length > 0 && (!isUnfinished || length <= 2)) break;
    }
    return [...new Set(ids)];
  };
}
