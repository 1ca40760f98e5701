// Looks at the whole of a server, so that a test also covers routes and tables added after it.
import { sql } from 'drizzle-orm';
import { rowsOf } from '../../adapters/database/types';

/** Every row as text, by table. */
export async function allRows(db) {
  const tables = await rowsOf(db, sql`select tablename from pg_tables where schemaname = 'public'`);
  const contents = {};
  for (const { tablename } of tables) {
    const query = sql`select row_to_json(t.*)::text as text from ${sql.identifier(tablename)} t`;
    contents[tablename] = (await rowsOf(db, query)).map(({ text }) => text).sort();
  }
  return contents;
}

/** Every route as `{method, path}`, read from the router itself. */
export function allRoutes(app) {
  const parents = [];
  return app
    .printRoutes({ commonPrefix: false })
    .split('\n')
    .flatMap((line) => {
      const [, indent, segment, methods] = /^(.*?)[├└]── (\S+)(?: \((.+)\))?$/.exec(line) ?? [];
      if (!segment) return [];
      parents.splice(indent.length / 4, Infinity, segment);
      return (methods?.split(', ') ?? [])
        .filter((method) => method !== 'HEAD' && method !== 'OPTIONS')
        .map((method) => ({ method, path: parents.join('') }));
    });
}

/** An account's records, following the cursor to the end. */
export async function pullAll(account, path, since = '') {
  const { body: page } = await account.get(`${path}?updatedSince=${since}`);
  return page.length < 500
    ? page
    : [...page, ...(await pullAll(account, path, page.at(-1).syncedAt))];
}
