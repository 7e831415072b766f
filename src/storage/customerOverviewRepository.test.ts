import { addCustomer, addDraft, addSale, BALM_SKU } from '../../dev/testing/factories';
import { findTableScans } from '../../dev/testing/inspection';
import { createDevicePair, createSyncedDevice, syncDevices } from '../../dev/testing/testDevice';
import { getCustomerOverview } from './customerOverviewRepository';
import { createNotes } from './noteRepository';
import { createReminder } from './reminderRepository';
import { addCustomerTags } from './tagRepository';

it('sums only her completed tickets', async () => {
  const phone = await createSyncedDevice();
  const customerId = await addCustomer(phone);
  await addSale(phone, { customerId, taxRatePpm: 0 });
  await addSale(phone, {
    customerId,
    taxRatePpm: 0,
    quantities: { [BALM_SKU]: 2 },
    method: 'later',
  });
  await addDraft(phone, { customerId });
  await addSale(phone, { method: 'later' });
  expect(await phone.read(getCustomerOverview, customerId)).toMatchObject({
    orderCount: 2,
    totalSpentCents: 3000,
    balanceDueCents: 2000,
  });
});

it('reads through indexes', async () => {
  const phone = await createSyncedDevice();
  const { customerId } = await addSale(phone);
  expect(await findTableScans(phone, () => phone.read(getCustomerOverview, customerId))).toEqual(
    [],
  );
});

it('shows the tags, notes and reminders that another device wrote offline', async () => {
  const [phone, tablet] = await createDevicePair();
  phone.network.setConnected(false);
  const customerId = await addCustomer(phone);
  await phone.write(addCustomerTags, [{ customerId, tagName: 'VIP' }]);
  await phone.write(createNotes, [{ customerId, body: 'Fragrance-free' }]);
  await phone.write(createReminder, {
    customerId,
    title: 'Call',
    dueAt: '2030-01-01T09:00:00.000Z',
  });
  phone.network.setConnected(true);
  await syncDevices(phone, tablet);
  expect(await tablet.read(getCustomerOverview, customerId)).toMatchObject({
    tags: [{ name: 'VIP' }],
    notes: [{ body: 'Fragrance-free' }],
    reminders: [{ title: 'Call' }],
  });
});
