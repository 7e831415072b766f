/** Writes to customers, tags, notes, reminders, lists and settings. */
import { deleteCustomer, updateCustomer } from '../../src/storage/customerRepository';
import { createNotes, deleteNote, updateNote } from '../../src/storage/noteRepository';
import { getProfile, updateProfile } from '../../src/storage/profileRepository';
import {
  createReminder,
  deleteReminder,
  updateReminder,
} from '../../src/storage/reminderRepository';
import { setReorderDismissal } from '../../src/storage/reorderRepository';
import { createSixThings, setSixThingsItemDone } from '../../src/storage/sixThingsRepository';
import {
  addCustomerTags,
  listCustomerTags,
  removeCustomerTag,
} from '../../src/storage/tagRepository';
import { addCustomer } from '../testing/factories';
import { listRecords } from '../testing/inspection';
import { type Action, chooseOption, withRecord } from './step';

export const BOOK_ACTIONS = {
  async createCustomer({ model, device }) {
    model.recordCreation(`customer:${await addCustomer(device)}`);
  },
  async createInvalidCustomer({ model, device, deviceIndex }) {
    await addCustomer(device, { email: 'invalid' });
    model.invalidChangeCounts[deviceIndex] = (model.invalidChangeCounts[deviceIndex] ?? 0) + 1;
  },
  editCustomer: withRecord('customer', async (context, customer) => {
    const field = context.quantity % 2 === 0 ? 'lastName' : 'skinType';
    const value = `Value ${context.model.createUniqueNumber()}`;
    await context.device.write(updateCustomer, {
      customerId: customer.id,
      changes: { [field]: value },
    });
    context.model.recordFieldWrite(`customer:${customer.id}:${field}`, customer[field], value);
  }),
  deleteCustomer: withRecord('customer', async ({ model, device }, { id }) => {
    await device.write(deleteCustomer, id);
    model.deletedKeys.add(`customer:${id}`);
  }),
  toggleTag: withRecord('customer', async (context, { id: customerId }) => {
    const [tag] = await context.device.read(listCustomerTags, customerId);
    if (tag) return context.device.write(removeCustomerTag, { customerId, tagId: tag.id });
    return context.device.write(addCustomerTags, [
      { customerId, tagName: chooseOption(context, ['VIP', 'vip', 'Hostess']) },
    ]);
  }),
  createNote: withRecord('customer', async ({ model, device }, { id: customerId }) => {
    const body = `Note ${model.createUniqueNumber()}`;
    await device.write(createNotes, [{ customerId, body }]);
    const note = (await listRecords(device, 'note')).find((record) => record.body === body);
    model.recordCreation(`note:${note?.id}`, `customer:${customerId}`);
  }),
  editNote: withRecord('note', async ({ model, device }, note) => {
    const body = `Note ${model.createUniqueNumber()}`;
    await device.write(updateNote, { noteId: note.id, body });
    model.recordFieldWrite(`note:${note.id}:body`, note.body, body);
  }),
  deleteNote: withRecord('note', async ({ model, device }, { id }) => {
    await device.write(deleteNote, id);
    model.deletedKeys.add(`note:${id}`);
  }),
  createReminder: withRecord('customer', async ({ model, device }, { id: customerId }) => {
    const reminderId = await device.write(createReminder, {
      title: 'Call',
      dueAt: new Date().toISOString(),
      customerId,
    });
    model.recordCreation(`reminder:${reminderId}`, `customer:${customerId}`);
  }),
  editReminder: withRecord('reminder', async ({ model, device }, reminder) => {
    const title = `Call ${model.createUniqueNumber()}`;
    await device.write(updateReminder, { reminderId: reminder.id, changes: { title } });
    model.recordFieldWrite(`reminder:${reminder.id}:title`, reminder.title, title);
  }),
  deleteReminder: withRecord('reminder', async ({ model, device }, { id }) => {
    await device.write(deleteReminder, id);
    model.deletedKeys.add(`reminder:${id}`);
  }),
  dismissReorder: withRecord('customer', ({ device, quantity }, { id: customerId }) =>
    device.write(setReorderDismissal, { customerId, dismissedOn: `2027-01-0${quantity}` }),
  ),
  async createList({ model, device }) {
    const text = `Task ${model.createUniqueNumber()}`;
    await device.write(createSixThings, [text, 'Second task']);
    const list = (await listRecords(device, 'sixThingsList')).find(
      ({ items }) => items[0]?.text === text,
    );
    model.recordCreation(`sixThingsList:${list?.id}`);
  },
  finishListItem: withRecord('sixThingsList', ({ device, quantity }, { id: listId }) =>
    device.write(setSixThingsItemDone, { listId, index: quantity % 2, isDone: true }),
  ),
  async editProfile({ model, device }) {
    const profile = await device.read(getProfile);
    const defaultTaxRatePpm = 72_500 + model.createUniqueNumber();
    await device.write(updateProfile, { defaultTaxRatePpm });
    model.recordFieldWrite(
      `profile:${profile.id}:defaultTaxRatePpm`,
      profile.defaultTaxRatePpm,
      defaultTaxRatePpm,
    );
  },
} satisfies Record<string, Action>;
