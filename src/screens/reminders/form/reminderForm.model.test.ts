import { addCustomer, addSale } from '../../../../dev/testing/factories';
import { listRecords } from '../../../../dev/testing/inspection';
import { createSyncedDevice, type TestDevice } from '../../../../dev/testing/testDevice';
import type { Reminder } from '../../../domain/records';
import { planSchedule } from '../../../notifications/schedulePlan';
import { listTicketFollowUps } from '../../../storage/followUpRepository';
import { getReminder, updateReminder } from '../../../storage/reminderRepository';
import { buildReminderChanges, type ReminderFormValues } from './reminderForm.model';

const SALE_TIME = new Date(2026, 2, 9, 19);

let phone: TestDevice;
let followUp: Reminder;

beforeEach(async () => {
  phone = await createSyncedDevice();
  phone.setClock(SALE_TIME);
  const sale = await addSale(phone, { customerId: await addCustomer(phone) });
  [followUp] = (await phone.read(listTicketFollowUps, sale.id)) as [Reminder];
});

function editFollowUp(edits: Partial<ReminderFormValues>): Promise<void> {
  const { id, title, dueAt, customerId } = followUp;
  const initialValues = { title, dueAt, customerId };
  const changes = buildReminderChanges(initialValues, { ...initialValues, ...edits });
  return phone.write(updateReminder, { reminderId: id, changes });
}

it('notifies at the time of day that she gives a follow-up', async () => {
  const dueAt = new Date(2026, 2, 11, 15, 30).toISOString();
  await editFollowUp({ dueAt });
  expect((await phone.read(planSchedule, SALE_TIME))[0]?.triggerAt).toBe(dueAt);
});

it('keeps a follow-up that she moves to a customer with another series', async () => {
  await phone.sync();
  const customerId = await addCustomer(phone, { firstName: 'Noor' });
  await addSale(phone, { customerId });
  await editFollowUp({ customerId });
  await phone.sync();
  expect(await listRecords(phone, 'reminder')).toHaveLength(6);
});

it('keeps a follow-up in its series when only the date changes', async () => {
  await editFollowUp({ dueAt: new Date(2026, 2, 12, 9).toISOString() });
  expect(await phone.read(getReminder, followUp.id)).toMatchObject({ ticketId: followUp.ticketId });
});
