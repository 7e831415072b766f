import BookUser from 'lucide-react-native/icons/book-user';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useCallback, useState } from 'react';

import { Button } from '../../components/Button';
import { FloatingButton } from '../../components/FloatingButton';
import { TabHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { MessageView } from '../../components/MessageView';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { EMPTY_CUSTOMER_FILTER, isFilterActive } from '../../domain/customerFilter';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useLocalQuery, usePagedQuery } from '../../hooks/useLocalQuery';
import { useToday } from '../../hooks/useToday';
import type { TabScreenProps } from '../../navigation/routes';
import {
  countCustomers,
  countMatchingCustomers,
  listCustomers,
} from '../../storage/customerRepository';
import { useComposeForCustomers } from '../messages/useComposeForCustomers';
import { describeCustomerCount, getSectionLetter } from './customerList.model';
import { CustomerSummaryRow } from './CustomerSummaryRow';
import { CustomerSearchBar } from './filter/CustomerSearchBar';

export function CustomerListScreen({ navigation }: TabScreenProps<'Customers'>) {
  const today = useToday();
  const isNarrow = useIsNarrow();
  const composeMessage = useComposeForCustomers();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState(EMPTY_CUSTOMER_FILTER);
  const customers = usePagedQuery(listCustomers, { searchText, filter });
  const { data: customerCount } = useLocalQuery(countCustomers);
  const { data: matchCount } = useLocalQuery(countMatchingCustomers, { searchText, filter });
  const isFiltered = searchText !== '' || isFilterActive(filter);
  const isBookEmpty = customerCount === 0 && !isFiltered;
  const countText =
    customerCount === undefined ? undefined : describeCustomerCount(customerCount, matchCount);

  const addCustomer = () => navigation.navigate('CustomerForm');
  const importCustomers = () => navigation.navigate('ContactImport');
  const openCustomer = useCallback(
    (customerId: string) => navigation.navigate('CustomerDetail', { customerId }),
    [navigation],
  );

  function clearFilters(): void {
    setSearchText('');
    setFilter(EMPTY_CUSTOMER_FILTER);
  }

  return (
    <Screen
      header={
        <>
          <TabHeader title="Customers" subtitle={countText}>
            {!isBookEmpty && (
              <>
                <IconButton
                  icon={BookUser}
                  label="Import"
                  isLabelVisible={!isNarrow}
                  onPress={importCustomers}
                />
                <IconButton
                  icon={Send}
                  label="Group message"
                  onPress={() => composeMessage({ searchText, filter })}
                />
              </>
            )}
          </TabHeader>
          <OfflineBanner />
          {!isBookEmpty && (
            <CustomerSearchBar
              searchText={searchText}
              onSearch={setSearchText}
              filter={filter}
              onFilter={setFilter}
            />
          )}
        </>
      }
    >
      <QueryList
        source={customers}
        getKey={({ id }) => id}
        getSectionTitle={getSectionLetter}
        renderItem={(customer) => (
          <CustomerSummaryRow customer={customer} today={today} onPress={openCustomer} />
        )}
        onClearFilters={isFiltered ? clearFilters : undefined}
        hasFloatingButton
        emptyView={
          <MessageView
            icon={UsersRound}
            title="No customers yet — add or import"
            message="Bring them in from your phone’s contacts or a spreadsheet."
          >
            <Button label="Add" icon={Plus} variant="tonal" onPress={addCustomer} />
            <Button label="Import" icon={BookUser} onPress={importCustomers} />
          </MessageView>
        }
      />
      {!isBookEmpty && (
        <FloatingButton
          label="Add"
          accessibilityLabel="Add customer"
          icon={Plus}
          onPress={addCustomer}
        />
      )}
    </Screen>
  );
}
