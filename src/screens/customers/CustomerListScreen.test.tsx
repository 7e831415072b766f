import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addCustomer, addSale } from '../../../dev/testing/factories';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { createSyncedDevice, PAST_NOON, type TestDevice } from '../../../dev/testing/testDevice';
import { addCustomerTags } from '../../storage/tagRepository';

let phone: TestDevice;

beforeEach(async () => {
  phone = await createSyncedDevice();
});

async function openCustomers(): Promise<void> {
  await renderApp(phone);
  await openTab('Customers');
}

function waitUntilHidden(text: string): Promise<void> {
  return waitFor(() => expect(screen.queryByText(text)).toBeNull());
}

it('acceptance 1: shows the empty state with Add and Import on a fresh account', async () => {
  await openCustomers();
  expect(await screen.findByText('No customers yet — add or import')).toBeOnTheScreen();
  await screen.findByText('Your book starts here');
  expect(screen.getByRole('button', { name: 'Add' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeOnTheScreen();
});

describe('with Maria, who is a VIP and has ordered, and Úrsula', () => {
  beforeEach(async () => {
    phone.setClock(PAST_NOON);
    const { customerId } = await addSale(phone);
    await phone.write(addCustomerTags, [{ customerId, tagName: 'VIP' }]);
    await addCustomer(phone, { firstName: 'Úrsula', lastName: "O'Neil" });
    await openCustomers();
    await screen.findByText("Úrsula O'Neil");
  });

  it('acceptance 3: shows only the tagged customer when filtered by VIP', async () => {
    await pressButton('Filter');
    await pressControl('checkbox', 'Tag: VIP');
    await pressButton('Show 1 customer');
    await waitUntilHidden("Úrsula O'Neil");
    expect(screen.getByText('Maria Alvarez')).toBeOnTheScreen();
  });

  it('shows the tags and the last order date in a row', () => {
    expect(screen.getByRole('button', { name: /Maria Alvarez/ })).toHaveTextContent(
      /Last order today.*VIP/,
    );
  });

  it('removes a filter through its chip', async () => {
    await pressButton('Filter');
    await pressControl('checkbox', 'Ordered: This month');
    await pressButton('Show 1 customer');
    await waitUntilHidden("Úrsula O'Neil");
    await pressButton('Remove filter Ordered: This month');
    expect(await screen.findByText("Úrsula O'Neil")).toBeOnTheScreen();
  });

  it('counts the matches of a custom range before it is applied', async () => {
    await pressButton('Filter');
    await pressControl('checkbox', 'Added to your book: Custom');
    await pressButton(/^To:/);
    await fireEvent(screen.getByLabelText('To picker'), 'change', new Date(2020, 0, 1));
    expect(await screen.findByRole('button', { name: 'Show 0 customers' })).toBeOnTheScreen();
  });

  it('finds a customer by her names in any order', async () => {
    await fillField('Search by name', 'oneil urs');
    await waitUntilHidden('Maria Alvarez');
    expect(screen.getByText("Úrsula O'Neil")).toBeOnTheScreen();
  });

  it('clears the search and the filter when nothing matches', async () => {
    await pressControl('checkbox', 'VIP 1');
    await fillField('Search by name', 'ursula');
    await pressButton('Clear filters');
    expect(await screen.findByText("Úrsula O'Neil")).toBeOnTheScreen();
    expect(screen.getByText('Maria Alvarez')).toBeOnTheScreen();
  });
});
