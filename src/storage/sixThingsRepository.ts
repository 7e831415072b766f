import { eq } from 'drizzle-orm';

import { advanceTimestamp } from '../domain/dates';
import type { SixThingsList } from '../domain/records';
import { RuleError } from '../domain/ruleError';
import type { Reader, Transaction } from './database';
import { saveRecord } from './localWrites';
import { getRecord } from './recordStore';
import { sixThingsLists } from './schema/planning';

/** Returns the lists of one local date, oldest first. */
export function listSixThings({ db }: Reader, date: string): Promise<SixThingsList[]> {
  return db
    .select()
    .from(sixThingsLists)
    .where(eq(sixThingsLists.date, date))
    .orderBy(sixThingsLists.createdAt, sixThingsLists.id);
}

/** `texts` has one entry for each field of the editor; empty ones are dropped. */
export async function createSixThings(transaction: Transaction, texts: string[]): Promise<void> {
  const earlierLists = await listSixThings(transaction, transaction.today);
  await saveRecord(transaction, 'sixThingsList', {
    id: transaction.createId(),
    date: transaction.today,
    items: texts.filter(Boolean).map((text) => ({ text, isDone: false })),
    createdAt: advanceTimestamp(transaction.now, earlierLists.at(-1)?.createdAt),
    completedAt: null,
  });
}

/** An item stays done while its text is unchanged. Returns whether the edit completed the list. */
export function editSixThings(
  transaction: Transaction,
  { listId, texts }: { listId: string; texts: string[] },
): Promise<boolean> {
  return updateItems(transaction, listId, (items) =>
    texts
      .map((text, index) => ({ text, isDone: items[index]?.text === text && items[index].isDone }))
      .filter(({ text }) => text),
  );
}

/** Returns whether the change completed the list. */
export function setSixThingsItemDone(
  transaction: Transaction,
  { listId, index, isDone }: { listId: string; index: number; isDone: boolean },
): Promise<boolean> {
  return updateItems(transaction, listId, (items) =>
    items.map((item, itemIndex) => (itemIndex === index ? { ...item, isDone } : item)),
  );
}

async function updateItems(
  transaction: Transaction,
  listId: string,
  applyEdit: (items: SixThingsList['items']) => SixThingsList['items'],
): Promise<boolean> {
  const list = await getRecord(transaction, 'sixThingsList', listId);
  if (!list) throw new RuleError('This list was deleted on another device.');
  const items = applyEdit(list.items);
  const isComplete = items.every(({ isDone }) => isDone);
  const completedAt = isComplete ? (list.completedAt ?? transaction.now) : null;
  await saveRecord(transaction, 'sixThingsList', { ...list, items, completedAt });
  return isComplete && list.completedAt === null;
}
