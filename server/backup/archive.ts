// Backup and restore, in one format for both engines, so that a backup also moves data between them.
// The file is gzipped text: a header, then a line for each row (table, tab, JSON), then an end mark.
import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { installation } from '../adapters/database/tables';
import { rowsOf, type Db } from '../adapters/database/types';
import { StartupError } from '../config';
import { accounts } from '../features/accounts/tables';

const FORMAT = 'furniture-backup 1';
const END = 'end';
/** Rows that hold a file are fetched one at a time. */
const ROWS_PER_FETCH = 200;
const CHARACTERS_PER_INSERT = 1_000_000;

/** Every table but the one about the database itself, those with no foreign key first. */
const tablesOf = (db: Db) =>
  rowsOf<{ name: string; holds_files: boolean }>(
    db,
    sql`select relname as name,
          exists (select from pg_attribute where attrelid = t.oid and atttypid = 'bytea'::regtype)
            as holds_files
        from pg_class t
        where relnamespace = current_schema()::regnamespace and relkind = 'r'
          and relname <> 'installation'
        order by exists (select from pg_constraint where conrelid = t.oid and contype = 'f'), name`,
  );

async function headerOf(db: Db): Promise<string[]> {
  const [self] = await db.select().from(installation);
  const [schema] = await rowsOf<{ version: number }>(
    db,
    sql`select count(*)::int as version from drizzle.__drizzle_migrations`,
  );
  return [FORMAT, `schema ${schema?.version}`, self?.production ? 'production' : 'trial'];
}

async function* linesOf(tx: Db): AsyncGenerator<string> {
  yield `${(await headerOf(tx)).join('\t')}\n`;
  for (const { name, holds_files } of await tablesOf(tx)) {
    const fetchSome = sql.raw(`fetch ${holds_files ? 1 : ROWS_PER_FETCH} from backup`);
    await tx.execute(
      sql`declare backup cursor for select row_to_json(t.*)::text as json from ${sql.identifier(name)} t`,
    );
    for (let rows; (rows = await rowsOf<{ json: string }>(tx, fetchSome)).length > 0;) {
      yield rows.map(({ json }) => `${name}\t${json}\n`).join('');
    }
    await tx.execute(sql`close backup`);
  }
  yield `${END}\n`;
}

/** Writes the database as it is at one moment. The file appears only when it is whole. */
export async function backUp(db: Db, file: string): Promise<void> {
  const unfinished = `${file}.${process.pid}.part`;
  try {
    await db.transaction(
      (tx) =>
        pipeline(
          linesOf(tx),
          createGzip({ level: 1 }),
          createWriteStream(unfinished, { mode: 0o600, flush: true }),
        ),
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
    await rename(unfinished, file);
  } finally {
    await rm(unfinished, { force: true });
  }
}

/** Fills a database that has no accounts, all or nothing. */
export async function restore(db: Db, file: string): Promise<void> {
  await db.transaction(async (tx) => {
    if (await tx.$count(accounts)) {
      throw new StartupError('This database has accounts in it. Restore into an empty one.');
    }
    const names = (await tablesOf(tx)).map(({ name }) => sql.identifier(name));
    await tx.execute(sql`truncate ${sql.join(names, sql`, `)}`);

    const expected = await headerOf(tx);
    const lines = readLines(file);
    checkHeader((await lines.next()).value ?? '', expected);
    let ended = false;
    let batch = { table: '', rows: [] as string[], characters: 0 };
    for await (const line of lines) {
      const [table = '', row = ''] = line.split('\t', 2);
      if (table !== batch.table || batch.characters > CHARACTERS_PER_INSERT) {
        await insertRows(tx, batch.table, batch.rows);
        batch = { table, rows: [], characters: 0 };
      }
      batch.rows.push(row);
      batch.characters += row.length;
      ended = line === END;
    }
    if (!ended) throw new StartupError(`${file} is cut short. Nothing was restored.`);
  });
}

async function* readLines(file: string): AsyncGenerator<string, undefined> {
  const input = createGunzip();
  // A failure on either side reaches the loop below through `input`.
  pipeline(createReadStream(file), input).catch(() => {});
  try {
    yield* createInterface({ input });
  } catch (error) {
    const { message } = error as Error;
    throw new StartupError(
      `${file} cannot be read as a backup (${message}). Nothing was restored.`,
    );
  }
}

function checkHeader(line: string, [format, schema, kind]: string[]): void {
  const given = line.split('\t');
  if (given[0] !== format) throw new StartupError('That file is not a backup of this server.');
  if (given[1] !== schema) {
    throw new StartupError(
      `The backup has ${given[1]} and this server ${schema}. Restore it with the version that made it, then upgrade.`,
    );
  }
  if (given[2] !== kind) {
    throw new StartupError(`A ${given[2]} backup cannot be restored into a ${kind} database.`);
  }
}

async function insertRows(tx: Db, table: string, rows: string[]): Promise<void> {
  if (rows.length === 0) return;
  const name = sql.identifier(table);
  const list = `[${rows.join(',')}]`;
  await tx.execute(
    sql`insert into ${name} select * from json_populate_recordset(null::${name}, ${list}::json)`,
  );
}
