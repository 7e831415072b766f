import { act, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { addSale } from '../../../../dev/testing/factories';
import { listRecords } from '../../../../dev/testing/inspection';
import { fillField, pressButton, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { createSyncedDevice, type TestDevice } from '../../../../dev/testing/testDevice';
import { createSixThings, listSixThings } from '../../../storage/sixThingsRepository';

const TEXTS = ['Call Maria', 'Pack party kit', 'Mail samples'];

let phone: TestDevice;

beforeEach(async () => {
  phone = await createSyncedDevice();
  phone.setClock(new Date(2027, 2, 9, 8));
});

it('acceptance 10: finishing a list celebrates, and another list starts empty on the same date', async () => {
  await renderApp(phone);
  await screen.findByText('Add your six most important things');
  await pressButton("Start today's list");
  for (const [index, text] of TEXTS.entries()) await fillField(`Thing ${index + 1}`, text);
  await pressButton('Save list');
  for (const text of TEXTS) await pressControl('checkbox', text);
  await screen.findByRole('heading', { name: 'All done!' });
  expect(screen.getByTestId('confetti', { includeHiddenElements: true })).toBeOnTheScreen();

  await pressButton('Start another list');
  expect(await screen.findByLabelText('Thing 1')).toHaveDisplayValue('');
  await fillField('Thing 1', 'Book two facials');
  await pressButton('Save list');
  await screen.findByRole('checkbox', { name: 'Book two facials', checked: false });
  expect(await phone.read(listSixThings, '2027-03-09')).toMatchObject([
    { completedAt: expect.any(String) },
    { completedAt: null, items: [{ text: 'Book two facials', isDone: false }] },
  ]);
});

it('pops a bubble with haptic feedback and restores it on a second tap', async () => {
  await phone.write(createSixThings, TEXTS);
  const { haptics } = await renderApp(phone);
  await pressControl('checkbox', 'Call Maria');
  await screen.findByRole('checkbox', { name: 'Call Maria', checked: true });
  await pressControl('checkbox', 'Call Maria');
  await screen.findByRole('checkbox', { name: 'Call Maria', checked: false });
  expect(haptics.playedEffects).toEqual(['impact', 'selection']);
});

it('restores a bubble whose pop could not be saved', async () => {
  await phone.write(createSixThings, TEXTS);
  await renderApp(phone);
  phone.sqlite.onStatement = ({ sql }) => {
    if (sql.includes('into "six_things_lists"')) throw new Error('database or disk is full');
  };
  await pressControl('checkbox', 'Call Maria');
  await screen.findByText(/Your phone is out of storage/);
  expect(await screen.findByRole('checkbox', { name: 'Call Maria', checked: false })).toBeVisible();
});

it('opens the editor on a long press, with that item focused', async () => {
  await phone.write(createSixThings, TEXTS);
  await renderApp(phone);
  await screen.findByRole('checkbox', { name: 'Pack party kit' });
  await act(async () => fireGestureHandler(getByGestureTestId('Pack party kit')));
  const field = await screen.findByLabelText('Thing 2');
  expect(field.props).toMatchObject({ value: 'Pack party kit', autoFocus: true });
});

it('refuses a list of blank fields', async () => {
  await renderApp(phone);
  await pressButton("Start today's list");
  await fillField('Thing 3', '   ');
  await pressButton('Save list');
  expect(await screen.findByText('Add at least one thing')).toBeOnTheScreen();
  expect(await listRecords(phone, 'sixThingsList')).toEqual([]);
});

it("offers yesterday's unfinished items and today's follow-ups", async () => {
  phone.setClock(new Date(2027, 2, 7, 12));
  await addSale(phone);
  phone.setClock(new Date(2027, 2, 8, 12));
  await phone.write(createSixThings, ['Mail samples']);
  phone.setClock(new Date(2027, 2, 9, 8));
  await renderApp(phone);
  await pressButton("Start today's list");
  await pressButton('Add: Mail samples');
  await pressButton('Add: Check in with Maria Alvarez');
  expect(screen.getByLabelText('Thing 1')).toHaveDisplayValue('Mail samples');
  expect(screen.getByLabelText('Thing 2')).toHaveDisplayValue('Check in with Maria Alvarez');
});

it('rolls over at local midnight while it is open', async () => {
  await phone.write(createSixThings, TEXTS);
  // Rendering can take longer than the remaining second, so the clock holds until it has ended.
  let now = new Date(2027, 2, 9, 23, 59, 59);
  phone.services.getCurrentTime = () => now;
  await renderApp(phone);
  await screen.findByRole('checkbox', { name: 'Call Maria' });
  now = new Date(2027, 2, 10);
  await screen.findByText('Wednesday, March 10');
  await waitFor(() => expect(screen.queryByRole('checkbox', { name: 'Call Maria' })).toBeNull());
});
