import type { Reader, Transaction } from '../storage/database';
import {
  CLOCK_OFFSET_MS,
  defineLocalValue,
  getLocalValue,
  setLocalValue,
} from '../storage/localValues';
import { SCHEMA_VERSION } from '../storage/migrate';

/** Null until the first sync is complete. */
export const LAST_SYNC_AT = defineLocalValue<string | null>('lastSyncAt', null);

const PULL_POSITION = defineLocalValue<{ cursor: string; schemaVersion: number } | null>(
  'pullPosition',
  null,
);

/** After an upgrade the pull restarts, to receive the fields that the older app ignored. */
export async function getCursor(reader: Reader): Promise<string | undefined> {
  const position = await getLocalValue(reader, PULL_POSITION);
  return position?.schemaVersion === SCHEMA_VERSION ? position.cursor : undefined;
}

/** Returns the cursor that an older app stored, until the restarted pull stores its first page. */
export async function getOutdatedCursor(reader: Reader): Promise<string | undefined> {
  const position = await getLocalValue(reader, PULL_POSITION);
  return position?.schemaVersion === SCHEMA_VERSION ? undefined : position?.cursor;
}

export function setCursor(transaction: Transaction, cursor: string | null): Promise<void> {
  const position = cursor === null ? null : { cursor, schemaVersion: SCHEMA_VERSION };
  return setLocalValue(transaction, PULL_POSITION, position);
}

export function setClockOffset(
  transaction: Transaction,
  serverTime: string,
  deviceTime: Date,
): Promise<void> {
  return setLocalValue(transaction, CLOCK_OFFSET_MS, Date.parse(serverTime) - deviceTime.getTime());
}
