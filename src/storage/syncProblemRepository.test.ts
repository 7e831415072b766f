import { pullCompanyRecords } from '../../dev/testing/companyApi';
import { addCustomer, addStock, getOnHand } from '../../dev/testing/factories';
import { listRecords } from '../../dev/testing/inspection';
import { addCompletionConflict, addRejectedSale } from '../../dev/testing/syncProblems';
import { createSyncedDevice, type TestDevice } from '../../dev/testing/testDevice';
import { countChanges } from './changeQueue';
import { updateCustomer } from './customerRepository';
import { completeTicket } from './saleRepository';
import {
  discardProblem,
  listSyncProblems,
  reopenRejectedSale,
  retryRejectedChanges,
  type SyncProblem,
} from './syncProblemRepository';

async function getFirstProblem(phone: TestDevice): Promise<SyncProblem> {
  const [problem] = await phone.read(listSyncProblems, { limit: 1 });
  if (!problem) throw new Error('The device has no sync problem');
  return problem;
}

it('lists a record with several rejected changes once', async () => {
  const phone = await createSyncedDevice();
  const customerId = await addCustomer(phone, { email: 'invalid' });
  await phone.write(updateCustomer, { customerId, changes: { firstName: 'Mia' } });
  await phone.sync();
  expect(await phone.read(listSyncProblems, { limit: 10 })).toMatchObject([
    { errorField: 'email', payload: { firstName: 'Mia' } },
  ]);
});

it('queues a rejected change again on retry', async () => {
  const phone = await createSyncedDevice();
  await addCustomer(phone, { email: 'invalid' });
  await phone.sync();
  await phone.write(retryRejectedChanges, await getFirstProblem(phone));
  expect(await phone.read(countChanges)).toEqual({ unsentCount: 1, problemCount: 0 });
});

it('delivers a rejected sale once after it is reopened and completed', async () => {
  const phone = await createSyncedDevice();
  await addStock(phone, 5);
  const ticketId = await addRejectedSale(phone);
  await phone.write(reopenRejectedSale, ticketId);
  await phone.write(completeTicket, { ticketId, method: 'cash' });
  await phone.sync();
  expect(await pullCompanyRecords(phone.testAccount)).toMatchObject({
    ticket: [{ status: 'completed', totalCents: 1000 }],
    payment: [{ amountCents: 1000 }],
  });
  expect(await getOnHand(phone)).toBe(4);
});

it('discards a rejected sale together with its payment and stock movement', async () => {
  const phone = await createSyncedDevice();
  await addStock(phone, 5);
  await addRejectedSale(phone);
  await phone.write(discardProblem, await getFirstProblem(phone));
  expect(await phone.read(listSyncProblems, { limit: 10 })).toEqual([]);
  expect([await listRecords(phone, 'payment'), await getOnHand(phone)]).toEqual([[], 5]);
});

it('keeps the winning sale when a conflict is dismissed', async () => {
  const phone = await createSyncedDevice();
  await addCompletionConflict(phone);
  await phone.write(discardProblem, await getFirstProblem(phone));
  expect(await phone.read(countChanges)).toEqual({ unsentCount: 0, problemCount: 0 });
  expect(await listRecords(phone, 'ticket')).toMatchObject([{ paymentMethod: 'card' }]);
});
