/** Creates changes that the real server rejects or supersedes. */
import { completeTicket } from '../../src/storage/saleRepository';
import { updateRecord } from '../../src/storage/localWrites';
import { addDraft } from './factories';
import { createSyncedDevice, syncDevices, type TestDevice } from './testDevice';

/** Completes a lip balm sale whose total is one cent too high. Returns the ticket's ID. */
export async function addRejectedSale(phone: TestDevice): Promise<string> {
  const { id: ticketId } = await addDraft(phone);
  await phone.write((transaction) =>
    updateRecord(transaction, 'ticket', ticketId, { totalCents: 1001 }),
  );
  await phone.write(completeTicket, { ticketId, method: 'cash' });
  await phone.sync();
  return ticketId;
}

/** Completes one draft on another device with a card, then on `phone` with cash. */
export async function addCompletionConflict(phone: TestDevice): Promise<void> {
  const { id: ticketId } = await addDraft(phone);
  await phone.sync();
  const tablet = await createSyncedDevice(phone.testAccount);
  await tablet.write(completeTicket, { ticketId, method: 'card' });
  await phone.write(completeTicket, { ticketId, method: 'cash' });
  await syncDevices(tablet, phone);
}
