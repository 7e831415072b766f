import type { Reader } from './database';
import { type DraftTarget, getTicketOrBlankDraft } from './draftRepository';
import { getSuggestions, type Suggestions } from './purchaseHistoryRepository';
import { loadTicketDetails, type TicketDetails } from './ticketRepository';

export interface EditorData {
  details: TicketDetails;
  suggestions: Suggestions;
}

/** Returns everything that the ticket editor shows, or null when the ticket is deleted. */
export async function loadEditorData(
  reader: Reader,
  target: DraftTarget,
): Promise<EditorData | null> {
  const ticket = await getTicketOrBlankDraft(reader, target);
  if (!ticket) return null;
  return {
    details: await loadTicketDetails(reader, ticket),
    suggestions: await getSuggestions(reader, ticket.customerId),
  };
}
