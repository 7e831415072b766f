import { rmSync } from 'node:fs';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import type { SqliteConnection, SqliteDriver, SqlValue } from '../../src/device/sqlite';

export interface ExecutedStatement {
  sql: string;
  parameters: SqlValue[];
}

/** Real SQLite files in `directory`. */
export class NodeSqlite implements SqliteDriver {
  /** Called before each statement. It can record the statement, or throw to fail it. */
  onStatement: ((statement: ExecutedStatement) => void) | undefined;

  constructor(readonly directory: string) {}

  async openDatabase(fileName: string): Promise<SqliteConnection> {
    const database = new DatabaseSync(path.join(this.directory, fileName));
    return {
      executeQuery: async (sql, parameters) => {
        this.onStatement?.({ sql, parameters });
        const statement = database.prepare(sql);
        statement.setReturnArrays(true);
        return statement.all(...parameters) as unknown as SqlValue[][];
      },
      close: async () => database.close(),
    };
  }

  async deleteDatabase(fileName: string): Promise<void> {
    rmSync(path.join(this.directory, fileName));
  }
}
