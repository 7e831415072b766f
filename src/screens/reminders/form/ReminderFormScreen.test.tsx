import { fireEvent, screen } from '@testing-library/react-native';

import { openCustomerDetail } from '../../../../dev/testing/customerNavigation';
import { addCustomer } from '../../../../dev/testing/factories';
import { listRecords } from '../../../../dev/testing/inspection';
import { fillField, pressButton, pressControl } from '../../../../dev/testing/renderApp';
import { createSyncedDevice, type TestDevice } from '../../../../dev/testing/testDevice';
import { createReminder } from '../../../storage/reminderRepository';

let phone: TestDevice;
let customerId: string;

beforeEach(async () => {
  phone = await createSyncedDevice();
  phone.network.setConnected(false);
  phone.setClock(new Date(2027, 2, 10, 15));
  customerId = await addCustomer(phone);
});

async function saveReminder() {
  await pressButton('Save');
  await screen.findByText('Reminder saved');
  return listRecords(phone, 'reminder');
}

async function pickValue(label: string, value: Date): Promise<void> {
  await pressButton(new RegExp(`^${label}:`));
  await fireEvent(screen.getByLabelText(`${label} picker`), 'change', value);
}

describe('a new reminder', () => {
  beforeEach(async () => {
    await openCustomerDetail(phone);
    await pressButton('Add reminder');
    await fillField('Remind me to', 'Ask about the serum');
  });

  it('is for the open customer and due tomorrow at 9:00', async () => {
    expect(await saveReminder()).toMatchObject([
      { title: 'Ask about the serum', customerId, dueAt: new Date(2027, 2, 11, 9).toISOString() },
    ]);
  });

  it('keeps the chosen time of day with a quick choice', async () => {
    await pickValue('Time', new Date(2027, 2, 11, 14, 30));
    await pressControl('checkbox', 'In 2 weeks');
    expect(await saveReminder()).toMatchObject([
      { dueAt: new Date(2027, 2, 24, 14, 30).toISOString() },
    ]);
  });

  it('refuses a due time in the past', async () => {
    await pickValue('Date', new Date(2027, 2, 10));
    await pressButton('Save');
    expect(await screen.findByText('Choose a time that is still to come')).toBeOnTheScreen();
  });

  it('can be moved to another customer', async () => {
    const otherCustomerId = await addCustomer(phone, { firstName: 'Noor', lastName: 'Bakshi' });
    await pressButton('Customer: Maria Alvarez');
    await pressButton(/Noor Bakshi/);
    expect(await saveReminder()).toMatchObject([{ customerId: otherCustomerId }]);
  });
});

describe('an overdue reminder', () => {
  const dueAt = new Date(2027, 2, 1, 9).toISOString();

  beforeEach(async () => {
    await phone.write(createReminder, { title: 'Send samples', dueAt, customerId });
    await openCustomerDetail(phone);
  });

  it('keeps its due time when only the title changes', async () => {
    await pressButton(/^Send samples/);
    await fillField('Remind me to', 'Send the catalog');
    expect(await saveReminder()).toMatchObject([{ title: 'Send the catalog', dueAt }]);
  });

  it('is restored on Undo after deletion', async () => {
    await pressButton(/^Send samples/);
    await pressButton('Delete reminder');
    await screen.findByText(/^Nothing planned/);
    await pressButton('Undo');
    expect(await screen.findByText('Overdue · Mar 1, 9:00 AM')).toBeOnTheScreen();
  });

  it("leaves the customer's page when it is marked done", async () => {
    await pressButton('Mark done: Send samples');
    await screen.findByText(/^Nothing planned/);
    expect(await listRecords(phone, 'reminder')).toMatchObject([{ isDone: true }]);
  });
});
