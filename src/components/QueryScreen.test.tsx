import { act, screen } from '@testing-library/react-native';

import { openCustomerDetail } from '../../dev/testing/customerNavigation';
import { addCustomer } from '../../dev/testing/factories';
import { listRecords } from '../../dev/testing/inspection';
import { pressButton } from '../../dev/testing/renderApp';
import { createSyncedDevice } from '../../dev/testing/testDevice';
import { createNotes, deleteNote } from '../storage/noteRepository';

it('closes only the screen of a deleted record on a double tap of Go back', async () => {
  const phone = await createSyncedDevice();
  const customerId = await addCustomer(phone);
  await phone.write(createNotes, [{ customerId, body: 'Likes rose' }]);
  const notes = await listRecords(phone, 'note');
  await openCustomerDetail(phone);
  await pressButton(/^Likes rose/);
  await screen.findByLabelText('Note');
  await act(() => Promise.all(notes.map(({ id }) => phone.write(deleteNote, id))));

  const { onClick } = (await screen.findByRole('button', { name: 'Go back' })).props;
  // Both taps arrive before the next render.
  await act(async () => [1, 2].forEach(() => onClick({ nativeEvent: {} })));
  expect(await screen.findByRole('button', { name: 'Add note' })).toBeOnTheScreen();
});
