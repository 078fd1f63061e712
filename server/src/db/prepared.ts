import { sql } from 'kysely';
import type { Compilable, CompiledQuery, RawBuilder } from 'kysely';
import type { Db } from './tables';

class Slot<Input> {
  constructor(readonly fill: (input: Input) => unknown) {}
}

/** Marks a place in a query that each run fills from its input. */
export type Bind<Input> = <Value>(fill: (input: Input) => Value) => RawBuilder<Value>;

/** Compiles a query once. On the hottest paths, building one takes longer than running it. */
export function prepared<Input, Row>(build: (db: Db, bind: Bind<Input>) => Compilable<Row>) {
  const compiledFor = new WeakMap<Db, CompiledQuery<Row>>();

  return async (db: Db, input: Input): Promise<Row[]> => {
    let query = compiledFor.get(db);
    if (!query) {
      query = build(db, (fill) => sql`${new Slot(fill)}`).compile();
      compiledFor.set(db, query);
    }
    const parameters = query.parameters.map((value) => (value instanceof Slot ? value.fill(input) : value));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
