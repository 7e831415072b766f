import type { Reminder } from '../../../domain/records';
import type { Reader } from '../../../storage/database';
import { listTicketFollowUps } from '../../../storage/followUpRepository';
import { getInvoice, type InvoiceDetails } from '../../../storage/invoiceRepository';
import { listTickets, type TicketSummary } from '../../../storage/ticketRepository';

export interface CompletedSale {
  details: InvoiceDetails;
  followUps: Reminder[];
  /** Set when the sale is a web order and another one is waiting. */
  nextWebOrder: TicketSummary | undefined;
}

export async function loadCompletedSale(
  reader: Reader,
  ticketId: string,
): Promise<CompletedSale | null> {
  const details = await getInvoice(reader, ticketId);
  if (!details) return null;
  const [nextWebOrder] =
    details.ticket.source === 'webSite'
      ? await listTickets(reader, { source: 'webSite', status: 'draft', limit: 1 })
      : [];
  return { details, nextWebOrder, followUps: await listTicketFollowUps(reader, ticketId) };
}
