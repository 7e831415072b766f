import { and, type Column, getTableColumns, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { getSearchTerms } from '../domain/searchText';
import type { Transaction } from './database';

/** Like `inArray`, with one parameter however many `values` there are. */
export function matchAnyValue(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Matches rows whose search key has every term of `query`. */
export function matchSearchText(searchKey: Column, query: string): SQL | undefined {
  return and(...getSearchTerms(query).map((term) => matchSearchTerm(searchKey, term)));
}

/** `term` comes from `getSearchTerms`. `instr` has no wildcards. */
export function matchSearchTerm(searchKey: SQLWrapper, term: string): SQL {
  return sql`instr(${searchKey}, ${term}) > 0`;
}

/**
 * Inserts or replaces one row for each of `sources`, in a single statement. On a phone every
 * statement is a call into native code, so their count must not depend on the row count.
 */
export async function upsertRows<Source>(
  { db }: Transaction,
  table: SQLiteTable,
  sources: readonly Source[],
  /** Columns that are not read from the source's field of the same name. */
  columnGetters: Record<string, ((source: Source) => unknown) | undefined> = {},
): Promise<void> {
  if (sources.length === 0) return;
  const fieldNames = Object.keys(getTableColumns(table));
  const getters = fieldNames.map(
    (name) => columnGetters[name] ?? ((source: Source) => getFieldValue(source, name)),
  );
  const rows = sources.map((source) => getters.map((getValue) => getValue(source)));
  const columnNames = sql.raw(fieldNames.map((name) => `"${toSnakeCase(name)}"`).join(', '));
  const values = sql.raw(fieldNames.map((_, index) => `value ->> '$[${index}]'`).join(', '));
  await db.run(
    sql`insert or replace into ${table} (${columnNames}) select ${values} from jsonb_each(${JSON.stringify(rows)})`,
  );
}

export function getFieldValue(source: unknown, fieldName: string): unknown {
  return (source as Record<string, unknown>)[fieldName];
}

/**
 * Wraps a correlated subquery. In a select from one table Drizzle drops the table name of each
 * top-level column reference; the nesting keeps the names, which the correlation needs.
 */
export function selectScalar<Value>(subquery: SQL): SQL<Value> {
  return sql<Value>`(${subquery})`;
}
