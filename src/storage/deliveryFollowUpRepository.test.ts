import { addCustomer, addDraft, addSale } from '../../dev/testing/factories';
import { listRecords } from '../../dev/testing/inspection';
import { CUSTOMER_ADDRESS } from '../../dev/testing/invoices';
import { createSyncedDevice, type TestDevice } from '../../dev/testing/testDevice';
import { postDeliveryOrder } from '../api/deliveryApi';
import type { Ticket } from '../domain/records';
import { recordSentDraft } from './deliveryFollowUpRepository';
import { completeTicket } from './saleRepository';

let phone: TestDevice;
let draft: Ticket;

beforeEach(async () => {
  phone = await createSyncedDevice();
  const customerId = await addCustomer(phone, { address: CUSTOMER_ADDRESS });
  draft = await addDraft(phone, { customerId });
  await phone.write(recordSentDraft, draft.id);
  await phone.sync();
});

function postOrder(): Promise<void> {
  const { id: ticketId, totalCents, saleDate } = draft;
  return postDeliveryOrder(phone.account.api, { ticketId, attempt: 1, totalCents, saleDate });
}

async function syncAndListSeries(): Promise<(string | null)[]> {
  await phone.sync();
  return (await listRecords(phone, 'reminder')).map(({ ticketId }) => ticketId);
}

it('schedules the follow-ups when a pull after a restart shows the order', async () => {
  await postOrder();
  await phone.restart();
  expect(await syncAndListSeries()).toEqual([draft.id, draft.id, draft.id]);
});

it('schedules nothing when the order did not reach the server', async () => {
  expect(await syncAndListSeries()).toEqual([]);
});

it('keeps the series of a later sale', async () => {
  await postOrder();
  phone.clockSkewMs = 60_000;
  const { id } = await addSale(phone, { customerId: draft.customerId });
  expect(await syncAndListSeries()).toEqual([id, id, id]);
});

it('keeps the series of a draft that was also completed offline', async () => {
  await postOrder();
  await phone.write(completeTicket, { ticketId: draft.id, method: 'cash' });
  await syncAndListSeries();
  expect(await syncAndListSeries()).toEqual([draft.id, draft.id, draft.id]);
});
