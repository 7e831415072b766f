/** Converts drizzle-kit's SQL files to JSON, which Metro can bundle. */
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { writeFileSync } from 'node:fs';

const migrations = readMigrationFiles({ migrationsFolder: 'src/storage/migrations' }).map(
  (migration) => migration.sql.map((statement) => statement.trim()),
);
writeFileSync('src/storage/migrations.generated.json', `${JSON.stringify(migrations, null, 2)}\n`);
