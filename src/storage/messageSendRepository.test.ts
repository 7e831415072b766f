import { addCustomer } from '../../dev/testing/factories';
import { listRecords } from '../../dev/testing/inspection';
import { createDevicePair, syncDevices } from '../../dev/testing/testDevice';
import { saveRecord } from './localWrites';
import { requeueRecipient } from './messageSendRepository';

it('queues a recipient on every device when a synced skip is undone', async () => {
  const [phone, tablet] = await createDevicePair();
  const customerId = await addCustomer(phone);
  const sendId = phone.services.createId();
  await phone.write((transaction) =>
    saveRecord(transaction, 'messageSend', {
      id: sendId,
      channel: 'sms',
      deliveryMethod: 'device',
      subject: null,
      body: 'Hi {firstName}!',
      createdAt: transaction.now,
      recipients: [
        { customerId, status: 'skipped', errorCode: 'skipped_by_sender', retryCount: 0 },
      ],
    }),
  );
  await syncDevices(phone, tablet);
  await phone.write(requeueRecipient, { sendId, customerId });
  await syncDevices(phone, tablet);
  expect(await listRecords(tablet, 'messageSend')).toMatchObject([
    { recipients: [{ status: 'queued', errorCode: null }] },
  ]);
});
