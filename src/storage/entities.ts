/** Every synced entity. Adding one takes a table and a declaration here. */
import { isNull } from 'drizzle-orm';

import { buildCustomerSearchKey, buildCustomerSortKey } from '../domain/customerKeys';
import type { EntityName } from '../domain/records';
import { buildSearchKey } from '../domain/searchText';
import { countItems } from '../domain/ticketDraft';
import { type ChildCollection, defineEntity, type Entity } from './entityDefinition';
import { customers, customerTags, notes, tags } from './schema/customers';
import { inventoryItems, movements, products, shipments } from './schema/inventory';
import { messageSends } from './schema/messages';
import { reminders, reorderDismissals, sixThingsLists } from './schema/planning';
import { profiles } from './schema/profile';
import { payments, ticketLines, tickets } from './schema/tickets';
import { refreshTicketBalances } from './ticketBalances';

const CUSTOMER_PARENT = { name: 'customer', field: 'customerId' } as const;

const MOVEMENT_CHILDREN: ChildCollection = {
  field: 'movements',
  table: movements,
  parentField: 'referenceId',
  orderBy: [movements.occurredAt, movements.id],
};

/** In the order of an upload after a restore: payments and follow-ups follow their ticket. */
const ENTITIES: { [Name in EntityName]: Entity<Name> } = {
  product: defineEntity({
    name: 'product',
    table: products,
    keyField: 'sku',
    derivedColumns: { searchKey: ({ name, shade, sku }) => buildSearchKey(name, shade, sku) },
    isReadOnly: true,
  }),
  profile: defineEntity({ name: 'profile', table: profiles, keyField: 'id' }),
  customer: defineEntity({
    name: 'customer',
    table: customers,
    keyField: 'id',
    derivedColumns: { searchKey: buildCustomerSearchKey, sortKey: buildCustomerSortKey },
  }),
  tag: defineEntity({ name: 'tag', table: tags, keyField: 'id' }),
  customerTag: defineEntity({
    name: 'customerTag',
    table: customerTags,
    keyField: 'id',
    parent: CUSTOMER_PARENT,
  }),
  note: defineEntity({ name: 'note', table: notes, keyField: 'id', parent: CUSTOMER_PARENT }),
  inventoryItem: defineEntity({ name: 'inventoryItem', table: inventoryItems, keyField: 'sku' }),
  shipment: defineEntity({
    name: 'shipment',
    table: shipments,
    keyField: 'number',
    children: [MOVEMENT_CHILDREN],
  }),
  movement: defineEntity({
    name: 'movement',
    table: movements,
    keyField: 'id',
    orderBy: [movements.occurredAt],
    rowFilter: isNull(movements.referenceId),
  }),
  ticket: defineEntity({
    name: 'ticket',
    table: tickets,
    keyField: 'id',
    derivedColumns: {
      itemCount: countItems,
      searchKey: ({ number, customerName }) => buildSearchKey(number, customerName),
    },
    children: [
      {
        field: 'lines',
        table: ticketLines,
        parentField: 'ticketId',
        indexField: 'lineIndex',
        orderBy: [ticketLines.ticketId, ticketLines.lineIndex],
      },
      MOVEMENT_CHILDREN,
    ],
    isReplaceable: (ticket) => ticket.status === 'draft',
    refreshDerivedRows: (transaction, records) =>
      refreshTicketBalances(
        transaction,
        records.map(({ id }) => id),
      ),
  }),
  payment: defineEntity({
    name: 'payment',
    table: payments,
    keyField: 'id',
    refreshDerivedRows: (transaction, records) =>
      refreshTicketBalances(
        transaction,
        records.map(({ ticketId }) => ticketId),
      ),
  }),
  reminder: defineEntity({
    name: 'reminder',
    table: reminders,
    keyField: 'id',
    parent: CUSTOMER_PARENT,
  }),
  sixThingsList: defineEntity({ name: 'sixThingsList', table: sixThingsLists, keyField: 'id' }),
  reorderDismissal: defineEntity({
    name: 'reorderDismissal',
    table: reorderDismissals,
    keyField: 'id',
    parent: CUSTOMER_PARENT,
  }),
  messageSend: defineEntity({ name: 'messageSend', table: messageSends, keyField: 'id' }),
};

export const ENTITY_NAMES = Object.keys(ENTITIES) as EntityName[];

export function getEntity(name: EntityName): Entity {
  return ENTITIES[name];
}
