import { getTableName } from 'drizzle-orm';

import { createUniqueEmail } from '../../dev/testing/capturedMessages';
import { placeWebOrder } from '../../dev/testing/companyApi';
import { addRejectedDelivery } from '../../dev/testing/deliveryOrders';
import { addCustomer, addDraft, addSale, BALM_SKU } from '../../dev/testing/factories';
import { listRecords } from '../../dev/testing/inspection';
import { CUSTOMER_ADDRESS } from '../../dev/testing/invoices';
import { waitUntil } from '../../dev/testing/processes';
import { addTrackedItem, buildShipment, registerShipment } from '../../dev/testing/stockFactories';
import { createSyncedDevice, type TestDevice } from '../../dev/testing/testDevice';
import { postInvoiceEmail } from '../api/invoiceApi';
import { importContacts } from '../storage/contactImportRepository';
import { deleteCustomer } from '../storage/customerRepository';
import { ENTITY_NAMES, getEntity } from '../storage/entities';
import { saveMessageText } from '../storage/messageDraftRepository';
import { toggleRecipient } from '../storage/messageRecipientRepository';
import { createNotes } from '../storage/noteRepository';
import { setOrderQuantity } from '../storage/orderListRepository';
import { recordPayment } from '../storage/paymentRepository';
import { updateProfile } from '../storage/profileRepository';
import { createReminder } from '../storage/reminderRepository';
import { setReorderDismissal } from '../storage/reorderRepository';
import { completeTicket, fulfillBackorder, voidTicket } from '../storage/saleRepository';
import { movementSums } from '../storage/schema/inventory';
import { tombstones } from '../storage/schema/sync';
import { ticketBalances, ticketLines } from '../storage/schema/tickets';
import { applyShipment } from '../storage/shipmentRepository';
import { createSixThings } from '../storage/sixThingsRepository';
import { adjustStock } from '../storage/stockRepository';
import { addCustomerTags } from '../storage/tagRepository';
import { checkMessageDraft, sendMessageDraft } from './messageRequests';

/** The synced tables, and the tables that the phone derives from them. */
const TABLES = [
  ...ENTITY_NAMES.map((name) => getEntity(name).table),
  ticketLines,
  ticketBalances,
  movementSums,
  tombstones,
];

async function dumpTables(device: TestDevice): Promise<Record<string, string[]>> {
  const rowsByTable: Record<string, string[]> = {};
  for (const table of TABLES) {
    const rows = await device.read(({ db }) => db.select().from(table));
    rowsByTable[getTableName(table)] = rows.map((row) => JSON.stringify(row, sortKeys)).sort();
  }
  return rowsByTable;
}

function sortKeys(_: string, value: unknown): unknown {
  const isObject = value && typeof value === 'object' && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).sort()) : value;
}

async function editCustomerBook(phone: TestDevice, customerId: string): Promise<void> {
  await phone.write(importContacts, [{ firstName: 'Ana', phones: ['202-555-0143'], email: null }]);
  await phone.write(deleteCustomer, await addCustomer(phone, { firstName: 'Deleted' }));
  await phone.write(addCustomerTags, [{ customerId, tagName: 'VIP' }]);
  await phone.write(createNotes, [{ customerId, body: 'Prefers matte' }]);
  await phone.write(createReminder, { title: 'Call', dueAt: '2027-03-01T15:00:00.000Z' });
  await phone.write(setReorderDismissal, { customerId, dismissedOn: '2027-01-10' });
  await phone.write(createSixThings, ['Book a party']);
}

async function sellAndRestock(phone: TestDevice, customerId: string): Promise<void> {
  await addTrackedItem(phone, { onHand: 2, lowThreshold: 1 });
  await phone.write(voidTicket, (await addSale(phone, { customerId })).id);
  const { id: ticketId, lines } = await addDraft(phone, { quantities: { [BALM_SKU]: 3 } });
  await phone.write(completeTicket, { ticketId, method: 'later' });
  await phone.write(recordPayment, { ticketId, amountCents: 500, method: 'check', note: '101' });
  await phone.write(setOrderQuantity, { sku: BALM_SKU, quantity: 6 });

  await registerShipment(phone);
  const { number, lines: shippedLines } = buildShipment();
  const receivedLines = shippedLines.map((line) => ({ ...line, receivedQuantity: 3 }));
  await phone.write(applyShipment, { number, lines: receivedLines });
  await phone.write(fulfillBackorder, { ticketId, lineId: lines[0]?.id ?? '' });
  await phone.write(adjustStock, [{ sku: BALM_SKU, countedQuantity: 7 }]);

  await addDraft(phone, { customerId });
  await placeWebOrder(phone.testAccount);
  await addRejectedDelivery(phone, 'Out of stock');
}

async function sendInvoiceAndMessage(phone: TestDevice, customerId: string): Promise<void> {
  await phone.write(updateProfile, { email: 'jo@example.com', address: CUSTOMER_ADDRESS });
  const { id: ticketId } = await addSale(phone, { customerId });
  await phone.sync();
  const pdf = new Blob(['%PDF-1.7\n%%EOF']);
  await postInvoiceEmail(phone.account.api, { ticketId, attempt: 1, pdf });

  await phone.write(saveMessageText, { channel: 'email', subject: 'Hi', body: 'Hi {firstName}' });
  await phone.write(toggleRecipient, customerId);
  const check = await checkMessageDraft(phone.account);
  if (check.type === 'checked') await sendMessageDraft(phone.account, check.draft);

  await waitUntil('both emails to be sent', async () => {
    await phone.sync();
    const [send] = await listRecords(phone, 'messageSend');
    const tickets = await listRecords(phone, 'ticket');
    const isInvoiceSent = tickets.some(({ invoiceEmailStatus }) => invoiceEmailStatus === 'sent');
    return isInvoiceSent && send?.recipients[0]?.status === 'sent';
  });
}

it('gives a new phone the same rows in every table after every feature was used', async () => {
  const phone = await createSyncedDevice();
  const customerId = await addCustomer(phone, { email: createUniqueEmail('maria') });
  await editCustomerBook(phone, customerId);
  await sellAndRestock(phone, customerId);
  await sendInvoiceAndMessage(phone, customerId);

  const expectedRows = await dumpTables(phone);
  const emptyTableNames = Object.keys(expectedRows).filter((name) => !expectedRows[name]?.length);
  expect(emptyTableNames).toEqual([]);
  expect(await dumpTables(await createSyncedDevice(phone.testAccount))).toEqual(expectedRows);
});
