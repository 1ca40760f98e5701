// Opens the database that the settings name, and only in the kind of mode it was made for.
import { StartupError, type Config } from '../../config';
import { installation } from './tables';
import type { Db, OpenDatabase } from './types';

export async function openDatabase(config: Config, migrations: string): Promise<OpenDatabase> {
  const database = config.databaseUrl
    ? await (await import('./postgres')).openPostgres(config.databaseUrl, migrations)
    : await (await import('./embedded')).openEmbedded(config.dataDir, migrations);
  try {
    await checkKind(database.db, config.mode === 'production');
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}

async function checkKind(db: Db, production: boolean): Promise<void> {
  await db.insert(installation).values({ id: 1, production }).onConflictDoNothing();
  const [stored] = await db.select().from(installation);
  if (stored?.production === production) return;
  throw new StartupError(
    production
      ? 'This database was made for trying the app, where anyone could sign in as anyone. Give production its own DATA_DIR or DATABASE_URL.'
      : 'This is a production database. It opens only with PUBLIC_URL set.',
  );
}
