import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CustomerListScreen } from '../screens/customers/CustomerListScreen';
import { InventoryListScreen } from '../screens/inventory/InventoryListScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { TicketListScreen } from '../screens/tickets/list/TicketListScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function MainTabs() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Customers" component={CustomerListScreen} />
      <Tabs.Screen name="Tickets" component={TicketListScreen} />
      <Tabs.Screen name="Inventory" component={InventoryListScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
