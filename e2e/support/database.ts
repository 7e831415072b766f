import { execFileSync } from 'node:child_process';

import { PYTHON_PATH } from '../../dev/scripts/paths';

const QUERY_SCRIPT = `
import json, sys, psycopg
from psycopg.rows import dict_row
with psycopg.connect(sys.argv[1], row_factory=dict_row) as connection:
    print(json.dumps(connection.execute(sys.argv[2], sys.argv[3:]).fetchall(), default=str))
`;

/** Reads the test server's PostgreSQL database. `sql` uses %s placeholders. */
export function queryPostgres(sql: string, ...parameters: string[]): Record<string, unknown>[] {
  const databaseUrl = process.env.TEST_DATABASE_URL ?? '';
  return JSON.parse(
    execFileSync(PYTHON_PATH, ['-c', QUERY_SCRIPT, databaseUrl, sql, ...parameters], {
      encoding: 'utf8',
    }),
  );
}
