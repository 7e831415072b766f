import { desc, eq } from 'drizzle-orm';

import type { Note } from '../domain/records';
import type { Reader, Transaction } from './database';
import { deleteRecords, saveRecords, updateRecord } from './localWrites';
import { getRecord } from './recordStore';
import { notes } from './schema/customers';

/** `createdAt` defaults to the current time. */
export type NewNote = Pick<Note, 'customerId' | 'body'> & Partial<Pick<Note, 'createdAt'>>;

/** Lists the newest note first. */
export function listNotes({ db }: Reader, customerId: string): Promise<Note[]> {
  return db
    .select()
    .from(notes)
    .where(eq(notes.customerId, customerId))
    .orderBy(desc(notes.createdAt));
}

export function getNote(reader: Reader, noteId: string): Promise<Note | null> {
  return getRecord(reader, 'note', noteId);
}

export function createNotes(transaction: Transaction, newNotes: readonly NewNote[]): Promise<void> {
  return saveRecords(
    transaction,
    'note',
    newNotes.map(({ customerId, body, createdAt = transaction.now }) => ({
      id: transaction.createId(),
      customerId,
      body,
      createdAt,
    })),
  );
}

export function updateNote(
  transaction: Transaction,
  { noteId, body }: { noteId: string; body: string },
): Promise<void> {
  return updateRecord(transaction, 'note', noteId, { body });
}

export function deleteNote(transaction: Transaction, noteId: string): Promise<void> {
  return deleteRecords(transaction, 'note', [noteId]);
}
