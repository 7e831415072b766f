import { eq } from 'drizzle-orm';

import type { Reader } from './database';
import { localValues } from './schema/localValues';

export interface LocalValue<Value> {
  key: string;
  defaultValue: Value;
}

/** Declares a value that belongs to this installation and does not sync. */
export function defineLocalValue<Value>(key: string, defaultValue: Value): LocalValue<Value> {
  return { key, defaultValue };
}

export async function getLocalValue<Value>(
  { db }: Pick<Reader, 'db'>,
  { key, defaultValue }: LocalValue<Value>,
): Promise<Value> {
  const row = await db.select().from(localValues).where(eq(localValues.key, key)).get();
  return row ? (JSON.parse(row.json) as Value) : defaultValue;
}

export async function setLocalValue<Value>(
  { db }: Pick<Reader, 'db'>,
  { key }: LocalValue<Value>,
  value: Value,
): Promise<void> {
  const json = JSON.stringify(value);
  await db
    .insert(localValues)
    .values({ key, json })
    .onConflictDoUpdate({ target: localValues.key, set: { json } });
}

/** The server's time minus this device's time, as of the last reply. */
export const CLOCK_OFFSET_MS = defineLocalValue('clockOffsetMs', 0);
