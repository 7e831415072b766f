import { screen } from '@testing-library/react-native';

import {
  createUniqueEmail,
  listCapturedMessages,
  waitForCapturedMessage,
} from '../../../dev/testing/capturedMessages';
import { requestCompanyPath } from '../../../dev/testing/companyApi';
import { addCustomer, addSale } from '../../../dev/testing/factories';
import { listRecords } from '../../../dev/testing/inspection';
import { CUSTOMER_ADDRESS } from '../../../dev/testing/invoices';
import { waitUntil } from '../../../dev/testing/processes';
import {
  fillField,
  openTab,
  pressButton,
  renderApp,
  setConnected,
} from '../../../dev/testing/renderApp';
import { createSyncedDevice, type TestDevice } from '../../../dev/testing/testDevice';
import { startTestServer } from '../../../dev/testing/testServer';
import { updateProfile } from '../../storage/profileRepository';

async function createPhoneWithSale(email: string | null, serverUrl?: string): Promise<TestDevice> {
  const phone = await createSyncedDevice({ serverUrl });
  await phone.write(updateProfile, { address: CUSTOMER_ADDRESS });
  await addSale(phone, { customerId: await addCustomer(phone, { email }) });
  return phone;
}

async function openInvoice(phone: TestDevice) {
  const fakes = await renderApp(phone);
  await openTab('Tickets');
  await pressButton(/Maria Alvarez/);
  await pressButton(/^Preview or share/);
  await screen.findByLabelText('Invoice preview');
  return fakes;
}

function syncUntilEmailStatus(phone: TestDevice, status: string): Promise<boolean> {
  return waitUntil(`the email status "${status}"`, async () => {
    await phone.sync();
    return (await listRecords(phone, 'ticket'))[0]?.invoiceEmailStatus === status;
  });
}

it('shares the previewed document as a named PDF while offline', async () => {
  const phone = await createPhoneWithSale(null);
  phone.network.setConnected(false);
  const { files, printing } = await openInvoice(phone);
  await pressButton('Share');
  await waitUntil('the share sheet', () => files.sharedFiles.length > 0);
  expect(files.sharedFiles).toMatchObject([
    { name: 'Invoice-A-0001.pdf', mimeType: 'application/pdf' },
  ]);
  expect(printing.documents).toEqual([screen.getByLabelText('Invoice preview').props.html]);
});

it("shows the company's terms while offline", async () => {
  // Every account pulls the terms, so the shared server would send them to concurrent tests.
  const server = await startTestServer('real');
  try {
    const phone = await createPhoneWithSale(null, server.apiUrl);
    await requestCompanyPath(phone.testAccount, 'PUT', '/invoice-terms', {
      text: 'Keep invoice {invoiceNumber}.',
    });
    await phone.sync();
    phone.network.setConnected(false);
    await openInvoice(phone);
  } finally {
    await server.stop();
  }
  expect(screen.getByLabelText('Invoice preview').props.html).toContain('Keep invoice A-0001.');
});

it('says so when printing fails', async () => {
  const { printing } = await openInvoice(await createPhoneWithSale(null));
  jest.spyOn(printing, 'createPdf').mockRejectedValue(new Error('No space left on device'));
  await pressButton('Share');
  expect(await screen.findByText(/^The PDF could not be made/)).toBeOnTheScreen();
});

it('asks for a missing email address and sends to it', async () => {
  const email = createUniqueEmail('maria');
  await openInvoice(await createPhoneWithSale(null));
  await pressButton('Email');
  await fillField('Email address', email);
  await pressButton('Save and send');
  expect((await waitForCapturedMessage(email)).attachments).toMatchObject([
    { filename: 'Invoice-A-0001.pdf' },
  ]);
});

it('queues no email while offline', async () => {
  const phone = await createPhoneWithSale(createUniqueEmail('maria'));
  phone.network.setConnected(false);
  await openInvoice(phone);
  await pressButton('Email');
  await screen.findByText(/^This needs a connection/);
  await setConnected(phone, true);
  await phone.sync();
  expect(phone.network.requestedPaths).not.toContain('/invoices/email');
});

it('sends one email when she retries after a lost reply', async () => {
  const email = createUniqueEmail('maria');
  const phone = await createPhoneWithSale(email);
  await openInvoice(phone);
  const pullRelease = Promise.withResolvers<void>();
  phone.network.interceptOnce('/invoices/email', async (_, forwardRequest) => {
    await forwardRequest();
    // A pull before the retry would show the email as sent.
    phone.network.interceptOnce('/sync/pull', (_, forwardPull) =>
      pullRelease.promise.then(forwardPull),
    );
    throw new TypeError('Network request failed');
  });
  try {
    await pressButton('Email');
    await screen.findByText(/^The connection dropped/);
    await pressButton('Email');
  } finally {
    pullRelease.resolve();
  }
  await waitUntil(
    'the retry',
    () => phone.network.requestedPaths.filter((path) => path === '/invoices/email').length === 2,
  );
  await syncUntilEmailStatus(phone, 'sent');
  expect(await listCapturedMessages(email)).toHaveLength(1);
});

it('asks before it sends a second copy', async () => {
  const phone = await createPhoneWithSale(createUniqueEmail('maria'));
  await openInvoice(phone);
  await pressButton('Email');
  await syncUntilEmailStatus(phone, 'sent');
  await screen.findByText(/^Sent/);
  await pressButton('Email');
  expect(await screen.findByText('Email this invoice again?')).toBeOnTheScreen();
});

it('shows a refused address as failed', async () => {
  const phone = await createPhoneWithSale('maria@refused.example.com');
  await openInvoice(phone);
  await pressButton('Email');
  await syncUntilEmailStatus(phone, 'failed');
  expect(await screen.findByText(/Check her email address/)).toBeOnTheScreen();
});

it('lets her correct the address after a failure', async () => {
  const email = createUniqueEmail('maria');
  const phone = await createPhoneWithSale('maria@refused.example.com');
  await openInvoice(phone);
  await pressButton('Email');
  await syncUntilEmailStatus(phone, 'failed');
  await screen.findByText(/Check her email address/);
  await pressButton('Email');
  await fillField('Email address', email);
  await pressButton('Save and send');
  expect((await waitForCapturedMessage(email)).recipients).toEqual([email]);
});

it('sends nothing while a change of the customer is rejected', async () => {
  const phone = await createPhoneWithSale('not an address');
  await openInvoice(phone);
  await pressButton('Email');
  await screen.findByText(/wasn't accepted/);
  expect(phone.network.requestedPaths).not.toContain('/invoices/email');
});

it('asks for her address when the cancellation notice lacks it', async () => {
  const phone = await createPhoneWithSale(null);
  await phone.write(updateProfile, { address: null });
  await openInvoice(phone);
  expect(screen.getByRole('button', { name: 'Add your address' })).toBeOnTheScreen();
});
