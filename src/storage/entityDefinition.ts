import type { SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { EntityName, PulledRecords } from '../domain/records';
import type { Transaction } from './database';

export type RecordOf<Name extends EntityName> = PulledRecords[Name][number];

/** An array field of an aggregate that is stored in its own table and replaced as a whole. */
export interface ChildCollection {
  field: string;
  table: SQLiteTable;
  parentField: string;
  /** The column that stores the array index. Neither it nor `parentField` is then a record field. */
  indexField?: string;
  orderBy: SQLiteColumn[];
}

/** How a synced entity is stored. `table` has a column for each field that is not a child. */
export interface Entity<Name extends EntityName = EntityName> {
  name: Name;
  table: SQLiteTable;
  keyField: string;
  /** Columns that exist only on the phone, such as search keys. */
  derivedColumns?: Record<
    string,
    { deriveValue(record: RecordOf<Name>): string | number }['deriveValue']
  >;
  children?: ChildCollection[];
  /** Selects this entity's rows when `table` also stores another entity's children. */
  rowFilter?: SQL;
  /** Set when the server's result depends on the order in which the records arrive. */
  orderBy?: SQLiteColumn[];
  /** Deleting the parent record deletes the records whose `field` refers to it. */
  parent?: { name: EntityName; field: string };
  /** True when the record's next change replaces it whole, so that it need not be pushed. */
  isReplaceable?(record: RecordOf<Name>): boolean;
  /** Called with the records that were just stored or removed, in the same transaction. */
  refreshDerivedRows?(transaction: Transaction, records: readonly RecordOf<Name>[]): Promise<void>;
  /** Only the server writes it. */
  isReadOnly?: boolean;
}

type OwnFields<Name extends EntityName> = Omit<RecordOf<Name>, 'lines' | 'movements'>;

/** Checks at compile time that `table` has a column of the right type for each record field. */
export function defineEntity<Name extends EntityName>(
  entity: Entity<Name> & {
    table: { $inferSelect: OwnFields<Name> };
    keyField: keyof RecordOf<Name>;
  },
): Entity<Name> {
  return entity;
}
