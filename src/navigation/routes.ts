import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CustomerFilter } from '../domain/customerFilter';
import type { DateRange } from '../domain/dateRange';
import type { Ticket } from '../domain/records';
import type { DraftTarget } from '../storage/draftRepository';
import type { InventoryScope } from '../storage/inventoryRepository';
import type { StockUseReason } from '../storage/stockUseRepository';
import type { TicketFilter } from '../storage/ticketRepository';

export type TabRoutes = {
  Today: undefined;
  Customers: undefined;
  Tickets: undefined;
  Inventory: { view?: 'onHand' | 'toOrder' } | undefined;
  More: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  ProfileForm: undefined;
  SyncStatus: undefined;

  /** Without `listId`, starts a list for today. `focusIndex` is the field that takes the focus. */
  SixThingsEditor: { listId?: string; focusIndex?: number } | undefined;
  /** `date` is the local date of the list that was completed. */
  Celebration: { date: string };
  ReminderList: undefined;
  NotificationSettings: undefined;

  /** Without `customerId`, creates a customer. */
  CustomerForm: { customerId?: string } | undefined;
  CustomerDetail: { customerId: string };
  CustomerProducts: { customerId: string };
  ContactImport: undefined;
  /** Without `noteId`, creates a note. */
  NoteForm: { customerId: string; noteId?: string };
  /** Without `reminderId`, creates a reminder, for `customerId` when that is given. */
  ReminderForm: { reminderId?: string; customerId?: string } | undefined;

  /** With `ticketId`, changes that draft's customer. Otherwise starts a new ticket. */
  TicketCustomer: { ticketId?: string; sku?: string; taxRatePpm?: number } | undefined;
  TicketEditor: DraftTarget;
  ProductPicker: DraftTarget;
  SaleComplete: { ticketId: string };
  /** Opens the editor instead when the ticket is a draft. */
  TicketDetail: { ticketId: string };

  MessageList: undefined;
  /** The choice of recipients opens with `filter` applied. */
  MessageCompose: { filter: CustomerFilter } | undefined;
  MessageRecipients: { filter: CustomerFilter } | undefined;
  MessageReview: undefined;
  MessageResults: { sendId: string };

  Invoice: { ticketId: string };
  /** `payment` is the editor's choice, which applies when the order completes a draft. */
  DeliveryOrder: { ticketId: string; payment?: Pick<Ticket, 'paymentMethod' | 'paymentNote'> };
  FilteredTickets: { title: string; query: TicketFilter; emptyTitle?: string };
  BalanceList: undefined;

  Reports: undefined;
  BestSellers: { range: DateRange };
  TopCustomers: { range: DateRange };
  StockUse: { range: DateRange; reason: StockUseReason };
  Export: undefined;
  SpreadsheetImport: { kind: 'customers' | 'stock' };

  InventoryItem: { sku: string };
  AddInventoryItem: undefined;
  /** Without `scope`, lists every sellable product. */
  CountStock: { scope: InventoryScope } | undefined;
  Scanner: undefined;
  ShipmentDetail: { number: string };
  /** With `target`, "Add to ticket" adds to that draft. */
  Catalog: { target?: DraftTarget } | undefined;
  ProductDetail: { sku: string; target?: DraftTarget };
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- It types `useNavigation`.
    interface RootParamList extends StackRoutes {}
  }
}
