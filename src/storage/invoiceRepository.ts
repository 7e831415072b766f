import type { Customer, Payment, Profile, Ticket } from '../domain/records';
import type { Reader } from './database';
import { defineLocalValue, getLocalValue } from './localValues';
import { getProfile } from './profileRepository';
import { getTicketDetails, type TicketDetails } from './ticketRepository';

/** The company's terms as of the last pull, with their placeholders. Empty when it has none. */
export const INVOICE_TERMS = defineLocalValue('invoiceTerms', '');

export interface Invoice {
  ticket: Ticket;
  /** Null when the customer is deleted. */
  customer: Pick<Customer, 'firstName' | 'lastName' | 'phones' | 'email' | 'address'> | null;
  seller: Pick<Profile, 'displayName' | 'phone' | 'email' | 'address'>;
  /** Oldest first. */
  payments: Pick<Payment, 'amountCents' | 'method' | 'paidAt'>[];
  termsTemplate: string;
}

/** A ticket's details, with the seller and the terms that make them an `Invoice`. */
export type InvoiceDetails = TicketDetails & Pick<Invoice, 'seller' | 'termsTemplate'>;

export async function getInvoice(reader: Reader, ticketId: string): Promise<InvoiceDetails | null> {
  const details = await getTicketDetails(reader, ticketId);
  if (!details) return null;
  return {
    ...details,
    seller: await getProfile(reader),
    termsTemplate: await getLocalValue(reader, INVOICE_TERMS),
  };
}
