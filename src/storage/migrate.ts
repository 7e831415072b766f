import type { SqliteConnection } from '../device/sqlite';
import MIGRATIONS from './migrations.generated.json';
import { runTransaction } from './runTransaction';

export const SCHEMA_VERSION = MIGRATIONS.length;

/** Applies the migrations after the file's `user_version`, all in one transaction. */
export async function migrateDatabase(
  connection: SqliteConnection,
  migrations: readonly (readonly string[])[] = MIGRATIONS,
): Promise<void> {
  const [versionRow] = await connection.executeQuery('PRAGMA user_version', []);
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > migrations.length) {
    throw new Error(`Database version ${storedVersion} is newer than ${migrations.length}`);
  }
  if (storedVersion === migrations.length) return;

  await runTransaction(connection, async () => {
    for (const statement of migrations.slice(storedVersion).flat()) {
      await connection.executeQuery(statement, []);
    }
    await connection.executeQuery(`PRAGMA user_version = ${migrations.length}`, []);
  });
}
