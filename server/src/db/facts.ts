import type { Db } from './tables';

export async function readFact(db: Db, name: string): Promise<string | undefined> {
  const fact = await db.selectFrom('storeFacts').select('value').where('name', '=', name).executeTakeFirst();
  return fact?.value;
}

export async function writeFact(db: Db, name: string, value: string): Promise<void> {
  await db
    .insertInto('storeFacts')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}
