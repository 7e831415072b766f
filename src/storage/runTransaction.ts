import type { SqliteConnection } from '../device/sqlite';

export async function runTransaction<Result>(
  connection: SqliteConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeQuery('BEGIN IMMEDIATE', []);
  try {
    const result = await operation();
    await connection.executeQuery('COMMIT', []);
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await connection.executeQuery('ROLLBACK', []).catch(() => undefined);
    throw error;
  }
}
