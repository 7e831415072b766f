import { getTableName } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { CoreServices } from '../device/deviceServices';
import type { SqliteConnection } from '../device/sqlite';
import { toLocalDate } from '../domain/dates';
import { TaskQueue } from '../domain/taskQueue';
import { CLOCK_OFFSET_MS, getLocalValue } from './localValues';
import { migrateDatabase } from './migrate';
import { runTransaction } from './runTransaction';
import { movements, movementSums } from './schema/inventory';

// Drizzle quotes every table name, so these patterns find the tables of a statement.
const READ_TABLE_PATTERN = /\b(?:from|join) "(\w+)"/gi;
const WRITTEN_TABLE_PATTERN = /^\s*(?:insert (?:or \w+ )?into|update|delete from) "(\w+)"/gi;

export const CONNECTION_PRAGMAS = [
  'PRAGMA journal_mode = WAL',
  // FULL makes a confirmed sale survive a power loss.
  'PRAGMA synchronous = FULL',
  'PRAGMA cache_size = -32000',
  // A statement that writes many rows keeps an undo journal, which need not be a file.
  'PRAGMA temp_store = MEMORY',
  // Without it, a row that `insert or replace` removes does not fire the delete trigger.
  'PRAGMA recursive_triggers = ON',
  // Each page of a first sync rewrites most index pages; fewer checkpoints copy them less often.
  'PRAGMA wal_autocheckpoint = 8000',
  'PRAGMA journal_size_limit = 4000000',
];

export interface Reader {
  db: SqliteRemoteDatabase;
  /** The phone's local date. */
  today: string;
  /** This installation's prefix for ticket numbers. */
  ticketPrefix: string;
}

export interface Transaction extends Reader {
  /** The device's time, corrected by the last known offset to the server. */
  now: string;
  createId(): string;
}

export interface TrackedResult<Value> {
  value: Value;
  tableNames: ReadonlySet<string>;
}

export type CommitListener = (tableNames: ReadonlySet<string>) => void;

type DatabaseContext = Pick<CoreServices, 'createId' | 'getCurrentTime'> & { ticketPrefix: string };

/**
 * One account's SQLite file. All operations share one connection and run one at a time, so an
 * operation must not start another one or wait for the network.
 */
export class Database {
  private readonly queue = new TaskQueue();
  private readonly listeners = new Set<CommitListener>();
  private readonly db: SqliteRemoteDatabase;
  private executedStatements: string[] = [];

  private constructor(
    private readonly connection: SqliteConnection,
    private readonly context: DatabaseContext,
  ) {
    this.db = drizzle(
      async (sql, parameters, method) => {
        this.executedStatements.push(sql);
        const rows = await connection.executeQuery(sql, parameters);
        // For `get`, Drizzle expects the row itself, or undefined.
        return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
      },
      // Drizzle reads `casing` only from the third argument; the second is a batch callback.
      undefined,
      { casing: 'snake_case' },
    );
  }

  static async open(connection: SqliteConnection, context: DatabaseContext): Promise<Database> {
    try {
      for (const pragma of CONNECTION_PRAGMAS) await connection.executeQuery(pragma, []);
      await migrateDatabase(connection);
    } catch (error) {
      await connection.close();
      throw error;
    }
    return new Database(connection, context);
  }

  async read<Value>(query: (reader: Reader) => Promise<Value>): Promise<Value> {
    return (await this.readTracked(query)).value;
  }

  /** Also returns the tables that `query` read, so that the caller knows when to repeat it. */
  readTracked<Value>(query: (reader: Reader) => Promise<Value>): Promise<TrackedResult<Value>> {
    return this.enqueue(async () => {
      const value = await query(this.createReader());
      return { value, tableNames: this.findTableNames(READ_TABLE_PATTERN) };
    });
  }

  /** Runs `operation` in one transaction, then tells the listeners which tables it wrote. */
  write<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    return this.enqueue(async () => {
      const result = await runTransaction(this.connection, async () => {
        const reader = this.createReader();
        const clockOffsetMs = await getLocalValue(reader, CLOCK_OFFSET_MS);
        const now = new Date(this.context.getCurrentTime().getTime() + clockOffsetMs).toISOString();
        return operation({ ...reader, now, createId: this.context.createId });
      });
      const tableNames = this.findTableNames(WRITTEN_TABLE_PATTERN);
      // A trigger writes the sums, so no statement names their table.
      if (tableNames.has(getTableName(movements))) tableNames.add(getTableName(movementSums));
      if (tableNames.size > 0) this.listeners.forEach((listener) => listener(tableNames));
      return result;
    });
  }

  /** Returns the unsubscribe function. */
  subscribe(listener: CommitListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    this.listeners.clear();
    return this.enqueue(() => this.connection.close());
  }

  private enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.queue.enqueue(() => {
      this.executedStatements = [];
      return task();
    });
  }

  private createReader(): Reader {
    const today = toLocalDate(this.context.getCurrentTime());
    return { db: this.db, today, ticketPrefix: this.context.ticketPrefix };
  }

  private findTableNames(pattern: RegExp): Set<string> {
    const matches = this.executedStatements.flatMap((sql) => [...sql.matchAll(pattern)]);
    return new Set(matches.map(([, tableName = '']) => tableName));
  }
}
