import { CompiledQuery, sql } from 'kysely';
import type { Compilable, RawBuilder } from 'kysely';
import type { Db } from './tables';

class Slot<Input> {
  constructor(readonly fill: (input: Input) => unknown) {}
}

/** Marks a place in a query that each run fills from its input. */
export type Bind<Input> = <Value>(fill: (input: Input) => Value) => RawBuilder<Value>;

/** Compiles a query once for each kind of database. On the hottest paths, building one takes longer than running it. */
export function prepared<Input, Row>(build: (db: Db, bind: Bind<Input>) => Compilable<Row>) {
  const byDialect = new Map<unknown, Pick<CompiledQuery, 'sql' | 'parameters'>>();

  return async (db: Db, input: Input): Promise<Row[]> => {
    const dialect = db.introspection.constructor;
    let query = byDialect.get(dialect);
    if (!query) {
      const { sql: text, parameters } = build(db, (fill) => sql`${new Slot(fill)}`).compile();
      byDialect.set(dialect, (query = { sql: text, parameters }));
    }
    const values = query.parameters.map((value) => (value instanceof Slot ? value.fill(input) : value));
    return (await db.executeQuery<Row>(CompiledQuery.raw(query.sql, values))).rows;
  };
}

/** A `prepared` look-up of a short list of keys. */
export function preparedForKeys<Row>(build: (db: Db, keys: RawBuilder<string>[]) => Compilable<Row>) {
  const byLength: ((db: Db, keys: readonly string[]) => Promise<Row[]>)[] = [];
  const forLength = (length: number) =>
    prepared<readonly string[], Row>((db, bind) =>
      build(
        db,
        Array.from({ length }, (_, index) => bind((keys) => keys[index] ?? '')),
      ),
    );
  return (db: Db, keys: readonly string[]) => (byLength[keys.length] ??= forLength(keys.length))(db, keys);
}
