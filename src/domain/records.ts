/** The records that the app stores and syncs, as the server defines them. */
import type { components } from '../api/schema.generated';

type Schemas = components['schemas'];

export type Address = Schemas['Address'];
export type AnnualDate = Schemas['AnnualDate'];
export type Customer = Schemas['Customer'];
export type InventoryItem = Schemas['InventoryItem'];
export type MessageRecipient = Schemas['MessageRecipient'];
export type MessageSend = Schemas['MessageSend'];
export type Movement = Schemas['Movement'];
export type Note = Schemas['Note'];
export type Payment = Schemas['Payment'];
export type Product = Schemas['Product'];
export type Profile = Schemas['Profile'];
export type Reminder = Schemas['Reminder'];
export type SendCheck = Schemas['CheckResponse'];
export type Shipment = Schemas['Shipment'];
export type SixThingsList = Schemas['SixThingsList'];
export type Tag = Schemas['Tag'];
export type Ticket = Schemas['Ticket'];
export type TicketLine = Schemas['TicketLine'];

export type PaymentMethod = Payment['method'];
/** What she chooses at checkout: a payment method, or `later` to leave a balance. */
export type CheckoutMethod = NonNullable<Ticket['paymentMethod']>;
export type TicketStatus = Ticket['status'];

export type PulledRecords = Schemas['PulledRecords'];
export type EntityName = keyof PulledRecords;
