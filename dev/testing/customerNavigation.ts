import { screen } from '@testing-library/react-native';

import type { DeviceFakes } from '../fakes/deviceFakes';
import { openTab, pressButton, renderApp } from './renderApp';
import type { TestDevice } from './testDevice';

/** Renders the app and opens the page of the customer that `addCustomer` creates by default. */
export async function openCustomerDetail(device: TestDevice): Promise<DeviceFakes> {
  const fakes = await renderApp(device);
  await openTab('Customers');
  await pressButton(/Maria Alvarez/);
  await screen.findByText('Total spent');
  return fakes;
}
