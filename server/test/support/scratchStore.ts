import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

async function runAsAdmin(connectionString: string, statement: string) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings of a new, empty store: SQLite, or a database on the PostgreSQL server at TEST_DATABASE_URL. */
export async function createScratchStore(adminUrl = process.env.TEST_DATABASE_URL) {
  const folder = await mkdtemp(join(tmpdir(), 'local-gigs-'));
  const env: { DATA_DIR: string; DATABASE_URL?: string } = { DATA_DIR: join(folder, 'data') };
  const database = `scratch_${randomUUID().replaceAll('-', '')}`;
  if (adminUrl) {
    await runAsAdmin(adminUrl, `create database ${database}`);
    env.DATABASE_URL = Object.assign(new URL(adminUrl), { pathname: database }).href;
  }

  async function remove() {
    await rm(folder, { recursive: true, force: true });
    if (adminUrl) await runAsAdmin(adminUrl, `drop database if exists ${database} with (force)`);
  }
  return { env, remove };
}
