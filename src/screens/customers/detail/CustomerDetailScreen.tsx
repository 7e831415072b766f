import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '../../../components/Button';
import { QueryScreen } from '../../../components/QueryScreen';
import { Screen } from '../../../components/Screen';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import type { StackScreenProps } from '../../../navigation/routes';
import {
  type CustomerOverview,
  getCustomerOverview,
} from '../../../storage/customerOverviewRepository';
import { createStylesHook } from '../../../theme/themeContext';
import { useStartTicket } from '../../tickets/useStartTicket';
import { ContactButtons } from './ContactButtons';
import { CustomerBar } from './CustomerBar';
import { CustomerIdentity } from './CustomerIdentity';
import { CustomerMetrics } from './CustomerMetrics';
import { DetailsSection } from './DetailsSection';
import { NotesSection } from './NotesSection';
import { OrdersSection } from './OrdersSection';
import { ProductsSection } from './ProductsSection';
import { RemindersSection } from './RemindersSection';

/** The scroll offset at which her name reaches the bar's buttons. */
const BAR_SCROLL_THRESHOLD = 48;

export function CustomerDetailScreen({ route }: StackScreenProps<'CustomerDetail'>) {
  const query = useLocalQuery(getCustomerOverview, route.params.customerId);
  return (
    <QueryScreen title="Customer" query={query}>
      {(overview) => <CustomerDetail key={overview.customer.id} overview={overview} />}
    </QueryScreen>
  );
}

function CustomerDetail({ overview }: { overview: CustomerOverview }) {
  const styles = useStyles();
  const startTicket = useStartTicket();
  const [isScrolled, setIsScrolled] = useState(false);
  const { customer } = overview;
  const customerId = customer.id;
  return (
    <Screen
      footer={<Button label="New ticket" icon={Plus} onPress={() => startTicket({ customerId })} />}
    >
      <CustomerBar customer={customer} isOpaque={isScrolled} />
      <ScrollView
        // The sheets are children of this view, and it would otherwise take their first tap.
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > BAR_SCROLL_THRESHOLD)
        }
        scrollEventThrottle={32}
        contentContainerStyle={styles.content}
      >
        <CustomerIdentity customer={customer} tags={overview.tags} />
        <ContactButtons customer={customer} />
        <CustomerMetrics overview={overview} />
        <ProductsSection customerId={customerId} products={overview.recentProducts} />
        <NotesSection customerId={customerId} notes={overview.notes} />
        <RemindersSection customerId={customerId} reminders={overview.reminders} />
        <OrdersSection customer={customer} tickets={overview.recentTickets} />
        <DetailsSection customer={customer} />
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xl },
}));
