import type { Customer, Payment, Profile, Ticket } from '../domain/records';
import { getCustomer } from './customerRepository';
import type { Reader } from './database';
import { defineLocalValue, getLocalValue } from './localValues';
import { listPayments } from './paymentRepository';
import { getProfile } from './profileRepository';
import { getRecord } from './recordStore';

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

export async function getInvoice(reader: Reader, ticketId: string): Promise<Invoice | null> {
  const ticket = await getRecord(reader, 'ticket', ticketId);
  if (!ticket) return null;
  return {
    ticket,
    customer: await getCustomer(reader, ticket.customerId),
    seller: await getProfile(reader),
    payments: await listPayments(reader, ticketId),
    termsTemplate: await getLocalValue(reader, INVOICE_TERMS),
  };
}
