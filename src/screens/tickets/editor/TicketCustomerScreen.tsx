import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';

import { Card } from '../../../components/Card';
import { StackHeader } from '../../../components/Headers';
import { MessageView } from '../../../components/MessageView';
import { QueryList } from '../../../components/QueryList';
import { IconTile, Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { splitFullName } from '../../../domain/personName';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { usePagedQuery } from '../../../hooks/useLocalQuery';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { useToday } from '../../../hooks/useToday';
import type { StackScreenProps } from '../../../navigation/routes';
import { createCustomer } from '../../../storage/customerRepository';
import { changeDraftCustomer } from '../../../storage/draftRepository';
import { listRecentCustomers } from '../../../storage/recentCustomerRepository';
import { CustomerSummaryRow } from '../../customers/CustomerSummaryRow';
import { useStartTicket } from '../useStartTicket';

export function TicketCustomerScreen({ navigation, route }: StackScreenProps<'TicketCustomer'>) {
  const { ticketId, sku, taxRatePpm } = route.params ?? {};
  const today = useToday();
  const writeLocally = useLocalWrite();
  const startTicket = useStartTicket('replace');
  const [searchText, setSearchText] = useState('');
  const customers = usePagedQuery(listRecentCustomers, { searchText });
  const typedName = searchText.trim();

  async function selectCustomer(customerId: string): Promise<void> {
    if (!ticketId) return startTicket({ customerId, sku, taxRatePpm });
    const target = { ticketId, customerId, taxRatePpm };
    const { isSaved } = await writeLocally((transaction) =>
      changeDraftCustomer(transaction, target),
    );
    if (isSaved && navigation.isFocused()) navigation.popTo('TicketEditor', target);
  }

  const [addCustomer] = useExclusiveAction(async () => {
    if (!navigation.isFocused()) return;
    const result = await writeLocally((transaction) =>
      createCustomer(transaction, splitFullName(typedName)),
    );
    if (result.isSaved) await selectCustomer(result.value);
  });

  return (
    <Screen
      header={
        <>
          <StackHeader
            isClose
            title={ticketId ? 'Change customer' : 'New ticket'}
            subtitle="Who is it for?"
          />
          <SearchField
            placeholder="Find or add a name"
            autoCapitalize="words"
            searchText={searchText}
            onSearch={setSearchText}
          />
          {typedName !== '' && (
            <Card>
              <Row
                leading={<IconTile icon={UserRoundPlus} />}
                title={`Add “${typedName}”`}
                subtitle="As a new customer"
                onPress={addCustomer}
              />
            </Card>
          )}
        </>
      }
    >
      <QueryList
        source={customers}
        getKey={({ id }) => id}
        getSectionTitle={({ lastOrderDate }) => (lastOrderDate ? 'Recent' : 'No orders yet')}
        renderItem={(customer) => (
          <CustomerSummaryRow customer={customer} today={today} onPress={selectCustomer} />
        )}
        emptyView={
          typedName === '' && (
            <MessageView
              icon={UserRoundPlus}
              title="Start with her name"
              message="Type it above. You can add her details later."
            />
          )
        }
      />
    </Screen>
  );
}
