import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useCallback, useState } from 'react';

import { Button } from '../../components/Button';
import { FloatingButton } from '../../components/FloatingButton';
import { TabHeader } from '../../components/Headers';
import { MessageView } from '../../components/MessageView';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { formatInteger } from '../../domain/text';
import { useLocalQuery, usePagedQuery } from '../../hooks/useLocalQuery';
import { useToday } from '../../hooks/useToday';
import type { TabScreenProps } from '../../navigation/routes';
import { countCustomers, listCustomers } from '../../storage/customerRepository';
import { getSectionLetter } from './customerList.model';
import { CustomerRow } from './CustomerRow';

export function CustomerListScreen({ navigation }: TabScreenProps<'Customers'>) {
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const customers = usePagedQuery(listCustomers, { searchText });
  const { data: customerCount } = useLocalQuery(countCustomers);
  const isBookEmpty = customerCount === 0 && searchText === '';
  const countText =
    customerCount === undefined ? undefined : `${formatInteger(customerCount)} in your book`;

  const addCustomer = () => navigation.navigate('CustomerForm');
  const openCustomer = useCallback(
    (customerId: string) => navigation.navigate('CustomerForm', { customerId }),
    [navigation],
  );

  return (
    <Screen
      header={
        <>
          <TabHeader
            title="Customers"
            subtitle={isBookEmpty ? 'Your book starts here' : countText}
          />
          <OfflineBanner />
          {!isBookEmpty && (
            <SearchField
              placeholder="Search by name"
              searchText={searchText}
              onSearch={setSearchText}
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
          <CustomerRow customer={customer} today={today} onPress={openCustomer} />
        )}
        onClearFilters={searchText ? () => setSearchText('') : undefined}
        hasFloatingButton
        emptyView={
          <MessageView
            icon={UsersRound}
            title="No customers yet"
            message="A first name is all you need to start."
          >
            <Button label="Add" icon={Plus} onPress={addCustomer} />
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
