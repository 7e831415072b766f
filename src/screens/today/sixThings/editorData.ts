import { addLocalDays } from '../../../domain/dates';
import { formatFullName } from '../../../domain/personName';
import type { SixThingsList } from '../../../domain/records';
import { type AgendaReminder, listDueReminders } from '../../../storage/agendaRepository';
import type { Reader } from '../../../storage/database';
import { getRecord } from '../../../storage/recordStore';
import { listSixThings } from '../../../storage/sixThingsRepository';
import { listItemTexts, truncateItemText } from './sixThings.model';

export interface EditorData {
  /** Undefined for a new list. */
  list?: SixThingsList;
  suggestionGroups: { title: string; texts: string[] }[];
}

/** Returns null when the list with `listId` is deleted. */
export async function loadEditorData(
  reader: Reader,
  { listId, today }: { listId?: string; today: string },
): Promise<EditorData | null> {
  const list = listId ? await getRecord(reader, 'sixThingsList', listId) : undefined;
  if (list === null) return null;

  const doneTexts = listItemTexts(await listSixThings(reader, today), true);
  const buildGroup = (title: string, texts: string[]) => ({
    title,
    texts: [...new Set(texts)].filter((text) => !doneTexts.includes(text)),
  });
  const yesterdayLists = await listSixThings(reader, addLocalDays(today, -1));
  const reminders = await listDueReminders(reader, today);
  return {
    list,
    suggestionGroups: [
      buildGroup('Left from yesterday', listItemTexts(yesterdayLists, false)),
      buildGroup("Today's follow-ups", reminders.map(toItemText)),
    ],
  };
}

function toItemText({ title, ticketId, customer }: AgendaReminder): string {
  return truncateItemText(
    ticketId && customer ? `Check in with ${formatFullName(customer)}` : title,
  );
}
