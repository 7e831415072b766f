import type { Profile } from '../domain/records';
import type { Reader, Transaction } from './database';
import { type RecordValues, updateRecord } from './localWrites';
import { findRecords } from './recordStore';

/** The profile exists from the first sync on. */
export async function getProfile(reader: Reader): Promise<Profile> {
  const [profile] = await findRecords(reader, 'profile');
  if (!profile) throw new Error('The profiles table is empty');
  return profile;
}

export async function updateProfile(
  transaction: Transaction,
  changes: Partial<RecordValues<'profile'>>,
): Promise<void> {
  await updateRecord(transaction, 'profile', (await getProfile(transaction)).id, changes);
}
