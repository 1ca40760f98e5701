// A fresh database for a test: in memory, or on the PostgreSQL server of TEST_DATABASE_URL.
import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { migrated } from '../../adapters/database/embedded';
import { openPostgres } from '../../adapters/database/postgres';

export const MIGRATIONS = fileURLToPath(new URL('../../migrations', import.meta.url));
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function administer(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name} encoding 'UTF8' template template0`);
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return { name, url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

export async function openTestDatabase() {
  if (!POSTGRES_URL) return migrated(await PGlite.create(), MIGRATIONS);
  const { url, drop } = await createPostgresDatabase();
  const database = await openPostgres(url, MIGRATIONS);
  return { ...database, close: () => database.close().then(drop) };
}
