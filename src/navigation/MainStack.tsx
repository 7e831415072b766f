import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CatalogScreen } from '../screens/catalog/CatalogScreen';
import { ProductDetailScreen } from '../screens/catalog/ProductDetailScreen';
import { ContactImportScreen } from '../screens/customers/contacts/ContactImportScreen';
import { CustomerDetailScreen } from '../screens/customers/detail/CustomerDetailScreen';
import { CustomerProductsScreen } from '../screens/customers/detail/CustomerProductsScreen';
import { CustomerFormScreen } from '../screens/customers/form/CustomerFormScreen';
import { NoteFormScreen } from '../screens/customers/notes/NoteFormScreen';
import { DeliveryOrderScreen } from '../screens/delivery/DeliveryOrderScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { SpreadsheetImportScreen } from '../screens/import/SpreadsheetImportScreen';
import { AddInventoryItemScreen } from '../screens/inventory/AddInventoryItemScreen';
import { CountStockScreen } from '../screens/inventory/count/CountStockScreen';
import { InventoryItemScreen } from '../screens/inventory/item/InventoryItemScreen';
import { InvoiceScreen } from '../screens/invoices/InvoiceScreen';
import { MessageComposeScreen } from '../screens/messages/compose/MessageComposeScreen';
import { MessageRecipientsScreen } from '../screens/messages/compose/MessageRecipientsScreen';
import { MessageListScreen } from '../screens/messages/MessageListScreen';
import { MessageResultsScreen } from '../screens/messages/results/MessageResultsScreen';
import { MessageReviewScreen } from '../screens/messages/review/MessageReviewScreen';
import { ProfileFormScreen } from '../screens/more/profile/ProfileFormScreen';
import { SyncStatusScreen } from '../screens/more/syncStatus/SyncStatusScreen';
import { NotificationSettingsScreen } from '../screens/notifications/NotificationSettingsScreen';
import { ReminderFormScreen } from '../screens/reminders/form/ReminderFormScreen';
import { ReminderListScreen } from '../screens/reminders/ReminderListScreen';
import {
  BestSellersScreen,
  StockUseScreen,
  TopCustomersScreen,
} from '../screens/reports/ReportListScreens';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { ScannerScreen } from '../screens/scanner/ScannerScreen';
import { ShipmentDetailScreen } from '../screens/scanner/ShipmentDetailScreen';
import { BalanceListScreen } from '../screens/tickets/balances/BalanceListScreen';
import { TicketDetailScreen } from '../screens/tickets/detail/TicketDetailScreen';
import { ProductPickerScreen } from '../screens/tickets/editor/ProductPickerScreen';
import { SaleCompleteScreen } from '../screens/tickets/saleComplete/SaleCompleteScreen';
import { TicketCustomerScreen } from '../screens/tickets/editor/TicketCustomerScreen';
import { TicketEditorScreen } from '../screens/tickets/editor/TicketEditorScreen';
import { useEmptyDraftCleanup } from '../screens/tickets/editor/useEmptyDraftCleanup';
import { FilteredTicketsScreen } from '../screens/tickets/list/FilteredTicketsScreen';
import { CelebrationScreen } from '../screens/today/sixThings/CelebrationScreen';
import { SixThingsEditorScreen } from '../screens/today/sixThings/SixThingsEditorScreen';
import { MainTabs } from './MainTabs';
import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

// No screen uses a modal presentation: on iOS it would cover dialogs and snackbars.
const SLIDE_UP = { animation: 'slide_from_bottom' } as const;
const FADE = { animation: 'fade' } as const;

export function MainStack() {
  useEmptyDraftCleanup();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={MainTabs} />

      <Stack.Screen name="ProfileForm" component={ProfileFormScreen} options={SLIDE_UP} />
      <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />

      <Stack.Screen name="Reports" component={ReportsScreen} />
      <Stack.Screen name="BestSellers" component={BestSellersScreen} />
      <Stack.Screen name="TopCustomers" component={TopCustomersScreen} />
      <Stack.Screen name="StockUse" component={StockUseScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="SpreadsheetImport" component={SpreadsheetImportScreen} />

      <Stack.Screen name="SixThingsEditor" component={SixThingsEditorScreen} options={SLIDE_UP} />
      <Stack.Screen name="Celebration" component={CelebrationScreen} options={FADE} />
      <Stack.Screen name="ReminderList" component={ReminderListScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />

      <Stack.Screen name="CustomerForm" component={CustomerFormScreen} options={SLIDE_UP} />
      <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
      <Stack.Screen name="CustomerProducts" component={CustomerProductsScreen} />
      <Stack.Screen name="ContactImport" component={ContactImportScreen} options={SLIDE_UP} />
      <Stack.Screen name="NoteForm" component={NoteFormScreen} options={SLIDE_UP} />
      <Stack.Screen name="ReminderForm" component={ReminderFormScreen} options={SLIDE_UP} />

      <Stack.Screen name="TicketCustomer" component={TicketCustomerScreen} options={SLIDE_UP} />
      <Stack.Screen name="TicketEditor" component={TicketEditorScreen} />
      <Stack.Screen name="ProductPicker" component={ProductPickerScreen} options={FADE} />
      <Stack.Screen name="SaleComplete" component={SaleCompleteScreen} options={FADE} />
      <Stack.Screen name="TicketDetail" component={TicketDetailScreen} />

      <Stack.Screen name="MessageList" component={MessageListScreen} />
      <Stack.Screen name="MessageCompose" component={MessageComposeScreen} />
      <Stack.Screen name="MessageRecipients" component={MessageRecipientsScreen} />
      <Stack.Screen name="MessageReview" component={MessageReviewScreen} />
      <Stack.Screen name="MessageResults" component={MessageResultsScreen} />

      <Stack.Screen name="Invoice" component={InvoiceScreen} />
      <Stack.Screen name="DeliveryOrder" component={DeliveryOrderScreen} />
      <Stack.Screen name="FilteredTickets" component={FilteredTicketsScreen} />
      <Stack.Screen name="BalanceList" component={BalanceListScreen} />

      <Stack.Screen name="InventoryItem" component={InventoryItemScreen} />
      <Stack.Screen name="AddInventoryItem" component={AddInventoryItemScreen} options={SLIDE_UP} />
      <Stack.Screen name="CountStock" component={CountStockScreen} />
      <Stack.Screen name="Scanner" component={ScannerScreen} options={SLIDE_UP} />
      <Stack.Screen name="ShipmentDetail" component={ShipmentDetailScreen} />
      <Stack.Screen name="Catalog" component={CatalogScreen} />
      <Stack.Screen name="ProductDetail" component={ProductDetailScreen} />
    </Stack.Navigator>
  );
}
