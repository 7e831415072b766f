/** Every customer row and ticket row has one `Avatar`, so its calls tell which rows rendered. */
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { addCustomer, addSale } from '../../dev/testing/factories';
import { openTab, renderApp } from '../../dev/testing/renderApp';
import { createSyncedDevice } from '../../dev/testing/testDevice';
import { Avatar } from '../components/Avatar';

jest.mock('../components/Avatar', () => ({ Avatar: jest.fn(() => null) }));

it.each(['Customers', 'Tickets'])(
  'renders no row that a search of %s filters out',
  async (tabName) => {
    const phone = await createSyncedDevice();
    for (const firstName of ['Ana', 'Bea', 'Cleo']) {
      await addSale(phone, { customerId: await addCustomer(phone, { firstName }) });
    }
    await renderApp(phone);
    await openTab(tabName);
    await screen.findByText('Ana Alvarez');
    const searchField = await screen.findByRole('searchbox');
    const avatarMock = jest.mocked(Avatar);
    const listRenderedNames = () => avatarMock.mock.calls.map(([{ name }]) => name);
    expect(listRenderedNames()).toContain('Ana Alvarez');
    avatarMock.mockClear();

    await userEvent.type(searchField, 'bea');
    await waitFor(() => expect(screen.queryByText('Ana Alvarez')).not.toBeOnTheScreen());
    expect(listRenderedNames().filter((name) => name !== 'Bea Alvarez')).toEqual([]);
  },
);
