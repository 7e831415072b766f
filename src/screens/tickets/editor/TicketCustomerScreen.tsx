import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useCallback, useState } from 'react';

import { Card } from '../../../components/Card';
import { StackHeader } from '../../../components/Headers';
import { MessageView } from '../../../components/MessageView';
import { QueryList } from '../../../components/QueryList';
import { IconTile, Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { splitFullName } from '../../../domain/personName';
import { useServices } from '../../../hooks/appContext';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { usePagedQuery } from '../../../hooks/useLocalQuery';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { useToday } from '../../../hooks/useToday';
import type { StackScreenProps } from '../../../navigation/routes';
import { createCustomer, listCustomers } from '../../../storage/customerRepository';
import { changeDraftCustomer } from '../../../storage/draftRepository';
import { CustomerRow } from '../../customers/CustomerRow';

export function TicketCustomerScreen({ navigation, route }: StackScreenProps<'TicketCustomer'>) {
  const ticketId = route.params?.ticketId;
  const today = useToday();
  const { createId } = useServices();
  const writeLocally = useLocalWrite();
  const [searchText, setSearchText] = useState('');
  const customers = usePagedQuery(listCustomers, { searchText });
  const typedName = searchText.trim();

  const selectCustomer = useCallback(
    async (customerId: string) => {
      if (!ticketId)
        return navigation.replace('TicketEditor', { ticketId: createId(), customerId });
      const target = { ticketId, customerId };
      const { isSaved } = await writeLocally((transaction) =>
        changeDraftCustomer(transaction, target),
      );
      if (isSaved) navigation.popTo('TicketEditor', target);
    },
    [createId, navigation, ticketId, writeLocally],
  );

  const [addCustomer] = useExclusiveAction(async () => {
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
        renderItem={(customer) => (
          <CustomerRow customer={customer} today={today} onPress={selectCustomer} />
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
