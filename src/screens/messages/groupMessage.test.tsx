import { act, fireEvent, screen } from '@testing-library/react-native';

import { createUniqueEmail, listCapturedMessages } from '../../../dev/testing/capturedMessages';
import { addCustomer } from '../../../dev/testing/factories';
import { listRecords } from '../../../dev/testing/inspection';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  setConnected,
} from '../../../dev/testing/renderApp';
import { createSyncedDevice, type TestDevice } from '../../../dev/testing/testDevice';
import type { DeviceFakes } from '../../../dev/fakes/deviceFakes';
import { createCustomers, updateCustomer } from '../../storage/customerRepository';
import { addCustomerTags } from '../../storage/tagRepository';
import { updateProfile } from '../../storage/profileRepository';

const ADDRESS = { street: '418 Larkspur Way', city: 'Austin', region: 'TX', postalCode: '78748' };

let phone: TestDevice;

async function openCompose(): Promise<DeviceFakes> {
  const fakes = await renderApp(phone);
  await openTab('Customers');
  await pressButton('Group message');
  return fakes;
}

async function chooseEveryone(): Promise<void> {
  await pressButton(/^Choose recipients/);
  await pressControl('checkbox', /^Select all/);
  await pressButton(/^Done · /);
}

async function reviewEmailToEveryone(): Promise<void> {
  await openCompose();
  await chooseEveryone();
  await fillField('Subject', 'For {firstName}');
  await fillField('Message', 'Hi {firstName}!');
  await pressButton('Review');
}

describe('email', () => {
  let mariaEmail: string;
  let mariaId: string;

  beforeEach(async () => {
    phone = await createSyncedDevice();
    mariaEmail = createUniqueEmail('maria');
    mariaId = await addCustomer(phone, { email: mariaEmail });
    await phone.write(updateProfile, { address: ADDRESS });
  });

  it('acceptance 9: sends to 2 of 3 customers and greets each by her own name', async () => {
    const priyaEmail = createUniqueEmail('priya');
    await addCustomer(phone, { firstName: 'Priya', lastName: 'Chandra', email: priyaEmail });
    await addCustomer(phone, { firstName: 'Tessa', lastName: 'Abbott' });
    await reviewEmailToEveryone();
    await pressButton('Send 2 emails');

    expect(await screen.findByRole('button', { name: /Maria Alvarez.*Sent/ })).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /Priya Chandra.*Sent/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Tessa Abbott.*Skipped/ })).toBeOnTheScreen();
    expect(await listCapturedMessages(mariaEmail)).toMatchObject([
      { text: expect.stringMatching(/^Hi Maria!/) },
    ]);
    expect(await listCapturedMessages(priyaEmail)).toMatchObject([
      { text: expect.stringMatching(/^Hi Priya!/) },
    ]);
  });

  it('previews each recipient and names who is skipped', async () => {
    await addCustomer(phone, { firstName: '$&', lastName: 'Chandra', email: 'p@example.com' });
    await addCustomer(phone, { firstName: 'Tessa', lastName: 'Abbott' });
    await reviewEmailToEveryone();
    expect(await screen.findByText('Hi Maria!')).toBeOnTheScreen();
    await pressButton('Next recipient');
    expect(screen.getByText('Hi $&!')).toBeOnTheScreen();
    expect(screen.getByText('No email address · 1')).toBeOnTheScreen();
    expect(screen.getByText('Tessa Abbott')).toBeOnTheScreen();
  });

  it('shows an error for an unknown placeholder', async () => {
    await openCompose();
    await fillField('Message', 'Hi {name}');
    expect(
      await screen.findByText("{name} can't be filled in. Only {firstName} can."),
    ).toBeOnTheScreen();
  });

  it('inserts the placeholder at the cursor', async () => {
    await openCompose();
    await fillField('Message', 'Hi , hello');
    await fireEvent(screen.getByLabelText('Message'), 'selectionChange', {
      nativeEvent: { selection: { start: 3, end: 3 } },
    });
    await pressButton('Insert first name');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hi {firstName}, hello');
  });

  it('keeps her draft when she leaves', async () => {
    await openCompose();
    await chooseEveryone();
    await fillField('Message', 'Half a thought');
    await pressButton('Back');
    await pressButton('Group message');
    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thought');
    expect(screen.getByText('1 customer')).toBeOnTheScreen();
  });

  it('keeps a starter text when she leaves', async () => {
    await openCompose();
    await pressButton('Thank you');
    await pressButton('Back');
    await pressButton('Group message');
    expect(await screen.findByLabelText('Subject')).toHaveDisplayValue('Thank you, {firstName}');
  });

  it('starts with an empty draft after a send', async () => {
    await reviewEmailToEveryone();
    await pressButton('Send 1 email');
    await pressButton('Done');
    await pressButton('Group message');
    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
  });

  it('says that it needs a connection and queues nothing', async () => {
    await reviewEmailToEveryone();
    await screen.findByRole('button', { name: 'Send 1 email' });
    await setConnected(phone, false);
    await pressButton('Send 1 email');
    expect(await screen.findByText(/^This needs a connection/)).toBeOnTheScreen();
    await setConnected(phone, true);
    await screen.findByRole('button', { name: 'Send 1 email' });
    expect(phone.network.requestedPaths).not.toContain('/messages/send');
  });

  it('sends once when the reply is lost and she taps again', async () => {
    phone.network.dropNextReply('/messages/send');
    await reviewEmailToEveryone();
    await pressButton('Send 1 email');
    await screen.findByText(/^The connection dropped/);
    await pressButton('Send 1 email');
    await screen.findByRole('button', { name: /Maria Alvarez.*Sent/ });
    expect(await listCapturedMessages(mariaEmail)).toHaveLength(1);
  });

  it('reports a send whose reply was lost when she reviews again', async () => {
    phone.network.dropNextReply('/messages/send');
    await reviewEmailToEveryone();
    await pressButton('Send 1 email');
    await screen.findByText(/^The connection dropped/);
    await pressButton('Back');
    await pressButton('Review');
    expect(await screen.findByText('Your last message did go out')).toBeOnTheScreen();
  });

  it('asks for her missing postal address in place', async () => {
    await phone.write(updateProfile, { address: { ...ADDRESS, postalCode: null } });
    await reviewEmailToEveryone();
    await pressButton('Add your address');
    await fillField('ZIP code', '78701');
    await pressButton('Save');
    await pressButton('Send 1 email');
    await screen.findByRole('button', { name: /Maria Alvarez.*Sent/ });
    expect(await listCapturedMessages(mariaEmail)).toMatchObject([
      { text: expect.stringContaining('TX 78701') },
    ]);
  });

  it('retries a failed email at the corrected address', async () => {
    const setEmail = (email: string) =>
      phone.write(updateCustomer, { customerId: mariaId, changes: { email } });
    await setEmail('maria@refused.example.com');
    await reviewEmailToEveryone();
    await pressButton('Send 1 email');
    await screen.findByText('Her email address was refused. Check its spelling.');
    await act(() => setEmail(mariaEmail));
    await pressButton('Retry failed');
    expect(await screen.findByRole('button', { name: /Maria Alvarez.*Sent/ })).toBeOnTheScreen();
  });

  it('offers the customers beyond 200 as the next send', async () => {
    const guests = Array.from({ length: 199 }, () => ({ firstName: 'Guest' }));
    const lastGuest = { firstName: 'Zoe', email: createUniqueEmail('zoe') };
    await phone.write(createCustomers, [...guests, lastGuest]);
    await reviewEmailToEveryone();
    await pressButton('Send 1 email');
    await pressButton('Send to the other 1');
    await pressButton('Send 1 email');
    await screen.findByRole('button', { name: /Zoe.*Sent/ });
    const sends = await listRecords(phone, 'messageSend');
    expect(sends.map(({ recipients }) => recipients.length).sort()).toEqual([1, 200]);
  });
});

describe('from a list that is filtered to one of two customers', () => {
  beforeEach(async () => {
    phone = await createSyncedDevice();
    await addCustomer(phone);
    const customerId = await addCustomer(phone, { firstName: 'Priya', lastName: 'Chandra' });
    await phone.write(addCustomerTags, [{ customerId, tagName: 'VIP' }]);
  });

  async function composeWithExistingDraft(): Promise<void> {
    await openCompose();
    await chooseEveryone();
    await pressButton('Back');
    await pressControl('checkbox', 'VIP 1');
    await pressButton('Group message');
  }

  it('addresses an empty draft to the matches', async () => {
    await renderApp(phone);
    await openTab('Customers');
    await pressControl('checkbox', 'VIP 1');
    await pressButton('Group message');
    expect(await screen.findByRole('button', { name: /1 customer.*Priya/ })).toBeOnTheScreen();
  });

  it("replaces a draft's recipients after confirmation", async () => {
    await composeWithExistingDraft();
    await pressButton('Write to 1 customer');
    expect(await screen.findByRole('button', { name: /1 customer.*Priya/ })).toBeOnTheScreen();
  });

  it("keeps a draft's recipients when the confirmation is declined", async () => {
    await composeWithExistingDraft();
    await pressButton('Keep as it is');
    expect(await screen.findByText('2 customers')).toBeOnTheScreen();
  });
});

describe('texts without a gateway', () => {
  let fakes: DeviceFakes;
  let priyaId: string;

  beforeEach(async () => {
    phone = await createSyncedDevice({ apiKind: 'fake' });
    await addCustomer(phone, { phones: ['202-555-0143'] });
    priyaId = await addCustomer(phone, {
      firstName: 'Priya',
      lastName: 'Chandra',
      phones: ['202-555-0144'],
    });
    await addCustomer(phone, { firstName: 'Tessa', phones: ['202-555-0145'], isSmsOptedOut: true });
    fakes = await openCompose();
    await pressControl('radio', 'Text');
    await chooseEveryone();
    await fillField('Message', 'Hi {firstName}!');
    await pressButton('Review');
    await pressButton('Start 2 texts');
  });

  it('opens her composer for one recipient at a time', async () => {
    await pressButton('Text Maria');
    await pressButton('Text Priya');
    await screen.findByRole('button', { name: 'Done' });
    expect(fakes.links.requests).toEqual([
      { type: 'text', phone: '+12025550143', body: 'Hi Maria!' },
      { type: 'text', phone: '+12025550144', body: 'Hi Priya!' },
    ]);
  });

  it('does not claim "sent" when the phone cannot tell', async () => {
    fakes.links.composeResult = 'unknown';
    await pressButton('Text Maria');
    expect(await screen.findByRole('button', { name: /Maria Alvarez.*Opened/ })).toBeOnTheScreen();
  });

  it('keeps a recipient waiting when she cancels the composer', async () => {
    fakes.links.composeResult = 'cancelled';
    await pressButton('Text Maria');
    expect(await screen.findByRole('button', { name: /Maria Alvarez.*Waiting/ })).toBeOnTheScreen();
  });

  it('queues a skipped recipient again on Undo', async () => {
    await pressButton('Skip');
    await screen.findByRole('button', { name: 'Text Priya' });
    await pressButton('Undo');
    expect(await screen.findByRole('button', { name: 'Text Maria' })).toBeOnTheScreen();
  });

  it('skips one recipient on a double tap', async () => {
    const skipButton = await screen.findByRole('button', { name: 'Skip' });
    const tapTime = new Date();
    await fireEvent.press(skipButton);
    await screen.findByRole('button', { name: 'Text Priya' });
    phone.setClock(tapTime);
    await fireEvent.press(skipButton);
    const [send] = await act(() => listRecords(phone, 'messageSend'));
    expect(send?.recipients.filter(({ status }) => status === 'queued')).toMatchObject([
      { customerId: priyaId },
    ]);
  });

  it('resumes from the list of past sends', async () => {
    await pressButton('Text Maria');
    await screen.findByRole('button', { name: 'Text Priya' });
    await pressButton('Back');
    await openTab('More');
    await pressButton('Group messages');
    await pressButton(/Unfinished/);
    expect(await screen.findByRole('button', { name: 'Text Priya' })).toBeOnTheScreen();
  });

  it('does not offer a customer who opted out after the send began', async () => {
    await pressButton('Text Maria');
    await act(() =>
      phone.write(updateCustomer, { customerId: priyaId, changes: { isSmsOptedOut: true } }),
    );
    expect(await screen.findByText('Priya: Marked "Do not text"')).toBeOnTheScreen();
  });
});
