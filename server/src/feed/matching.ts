import { sql } from 'kysely';
import type { Compilable } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { FeedFilters, FeedQuery } from '@contract/feed';
import { ACCOUNT_MARK, termsWanted } from '@contract/feedRules';
import { endOfPrefix } from '../db/prefix';
import { prepared } from '../db/prepared';
import type { Bind } from '../db/prepared';
import type { Db } from '../db/tables';
import type { Looker } from '../shows/visibility';
import { cellOf, cellsAround, gapOfKm, vectorOf } from './globe';
import { windowOf } from './window';

/** A request's filters, in the terms of the feed's index. */
export function searchFor(filters: FeedFilters & Pick<FeedQuery, 'at'>, viewer: Looker, now: number) {
  const window = windowOf(filters, now);
  const pin = filters.at && { lat: filters.at[0], lng: filters.at[1] };
  return {
    viewer,
    now,
    window,
    pin,
    cells: pin ? [cellOf(pin)] : cellsAround(filters),
    origin: vectorOf(filters),
    maxGap: gapOfKm(filters.km),
    from: window.from === null ? 0 : Date.parse(window.from),
    before: window.before === null ? Number.MAX_SAFE_INTEGER : Date.parse(window.before),
    following: filters.following ?? false,
    ...termsWanted(filters),
  };
}
export type Search = ReturnType<typeof searchFor>;

export const usesTerms = (search: Search): boolean =>
  search.following || search.prefixes.length + search.choices.length > 0;

/** The entries that match. `shape` decides only the form of the SQL; every value comes through `bind`. */
function matchingEntries(db: Db, bind: Bind<Search>, shape: Search) {
  const cells = shape.cells.map((_cell, index) => bind((search) => search.cells[index]));
  const inCellsAndDates = sql<boolean>`cell in (${sql.join(cells)}) and "startsAt" >= ${bind((search) => search.from)}`;
  const before = bind((search) => search.before);
  const squares = (['x', 'y', 'z'] as const).map((axis) => {
    const difference = sql`(${sql.ref(axis)} - ${bind((search) => search.origin[axis])})`;
    return sql`${difference} * ${difference}`;
  });
  const gap = sql<number>`(${sql.join(squares, sql` + `)})`;
  const viewerId = bind((search) => search.viewer.id);

  const terms = db
    .selectFrom('feedTerms')
    .select('entryId')
    .where(inCellsAndDates)
    .where('startsAt', '<', before);
  const followed = db
    .selectFrom('follows')
    .select(sql<string>`${sql.lit(ACCOUNT_MARK)} || "followeeId"`.as('term'))
    .where('followerId', '=', viewerId);
  const [firstList, ...otherLists] = [
    ...shape.prefixes.map((_prefix, index) =>
      terms
        .where(
          'term',
          '>=',
          bind((search) => search.prefixes[index] ?? ''),
        )
        .where(
          'term',
          '<',
          bind((search) => endOfPrefix(search.prefixes[index] ?? '')),
        ),
    ),
    ...shape.choices.map((choice, list) =>
      terms.where(
        'term',
        'in',
        choice.map((_term, index) => bind((search) => search.choices[list]?.[index] ?? '')),
      ),
    ),
    ...(shape.following ? [terms.where('term', 'in', followed)] : []),
  ];

  // The end of the date range is left to the caller, since an index scan stops at only one upper bound.
  let untilAnyDate = db
    .selectFrom('feedEntries')
    .where(inCellsAndDates)
    .where(
      gap,
      '<=',
      bind((search) => search.maxGap),
    )
    .where(
      'overAt',
      '>=',
      bind((search) => search.now),
    )
    .where(
      sql<boolean>`("hiddenOwnerId" is null or "hiddenOwnerId" = ${viewerId} or 1 = ${bind((search) => search.viewer.isModerator)})`,
    );
  if (shape.pin) {
    untilAnyDate = untilAnyDate.where(
      sql<boolean>`lat = ${bind((search) => search.pin?.lat)} and lng = ${bind((search) => search.pin?.lng)}`,
    );
  }
  if (firstList)
    untilAnyDate = untilAnyDate.where(
      'id',
      'in',
      otherLists.reduce((all, list) => all.intersect(list), firstList),
    );
  return { matches: untilAnyDate.where('startsAt', '<', before), untilAnyDate, before, gap };
}

const shapeOf = ({ cells, prefixes, choices, following, pin }: Search) =>
  `${cells.length} ${prefixes.length} ${choices.map(({ length }) => length)} ${following} ${!pin}`;

/** A query over the matching entries, compiled once for each shape that a search can take. */
export function searchQuery<Input extends Search, Row>(
  build: (
    parts: ReturnType<typeof matchingEntries> & { db: Db; bind: Bind<Input>; shape: Search },
  ) => Compilable<Row>,
) {
  const byShape = new LRUCache<string, (db: Db, input: Input) => Promise<Row[]>, Search>({
    max: 300,
    memoMethod: (_key, _stale, { context: shape }) =>
      prepared<Input, Row>((db, bind) => build({ ...matchingEntries(db, bind, shape), db, bind, shape })),
  });
  return (db: Db, input: Input) => byShape.memo(shapeOf(input), { context: input })(db, input);
}
