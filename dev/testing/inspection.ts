import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { getDatabaseFileName } from '../../src/account/account';
import type { EntityName } from '../../src/domain/records';
import { ENTITY_NAMES, getEntity } from '../../src/storage/entities';
import type { RecordOf } from '../../src/storage/entityDefinition';
import { findRecords, getRecordKey } from '../../src/storage/recordStore';
import type { ExecutedStatement } from './nodeSqlite';
import type { TestDevice } from './testDevice';

export function listRecords<Name extends EntityName>(
  device: TestDevice,
  name: Name,
): Promise<RecordOf<Name>[]> {
  return device.read((reader) => findRecords(reader, name));
}

/** Returns every synced record by entity and key, for comparing devices. */
export async function dumpRecords(device: TestDevice): Promise<Record<string, object>> {
  const dump: Record<string, object> = {};
  for (const name of ENTITY_NAMES.filter((entityName) => !getEntity(entityName).isReadOnly)) {
    for (const record of await listRecords(device, name))
      dump[`${name}:${getRecordKey(name, record)}`] = record;
  }
  return dump;
}

export async function recordStatements(
  device: TestDevice,
  action: () => Promise<unknown>,
): Promise<ExecutedStatement[]> {
  const statements: ExecutedStatement[] = [];
  device.sqlite.onStatement = (statement) => statements.push(statement);
  await action();
  device.sqlite.onStatement = undefined;
  return statements;
}

/** Returns the steps of the query plans of `action` that read a table without an index. */
export async function findTableScans(
  device: TestDevice,
  action: () => Promise<unknown>,
): Promise<string[]> {
  return (await listQueryPlanSteps(device, action)).filter((step) => /^SCAN \w+$/.test(step));
}

export async function listQueryPlanSteps(
  device: TestDevice,
  action: () => Promise<unknown>,
): Promise<string[]> {
  const statements = await recordStatements(device, action);
  const database = new DatabaseSync(
    path.join(device.sqlite.directory, getDatabaseFileName(device.account.consultantId)),
  );
  const steps = statements.flatMap((statement) =>
    database.prepare(`EXPLAIN QUERY PLAN ${statement.sql}`).all(...statement.parameters),
  );
  database.close();
  return steps.map(({ detail }) => String(detail));
}
