import UsersRound from 'lucide-react-native/icons/users-round';
import { useCallback, useState } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { StackHeader } from '../../../components/Headers';
import { MessageView } from '../../../components/MessageView';
import { QueryList } from '../../../components/QueryList';
import { Screen } from '../../../components/Screen';
import { EMPTY_CUSTOMER_FILTER, isFilterActive } from '../../../domain/customerFilter';
import { formatInteger, joinDetails } from '../../../domain/text';
import { useGoBack } from '../../../hooks/useGoBack';
import { useLocalQuery, usePagedQuery } from '../../../hooks/useLocalQuery';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import type { StackScreenProps } from '../../../navigation/routes';
import { getMessageText } from '../../../storage/messageDraftRepository';
import {
  clearRecipients,
  countRecipientOptions,
  listRecipientOptions,
  selectMatchingRecipients,
  toggleRecipient,
} from '../../../storage/messageRecipientRepository';
import { getSectionLetter } from '../../customers/customerList.model';
import { CustomerSearchBar } from '../../customers/filter/CustomerSearchBar';
import { RecipientOptionRow } from './RecipientOptionRow';

export function MessageRecipientsScreen({
  navigation,
  route,
}: StackScreenProps<'MessageRecipients'>) {
  const goBack = useGoBack();
  const writeLocally = useLocalWrite();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState(route.params?.filter ?? EMPTY_CUSTOMER_FILTER);
  const criteria = { searchText, filter };
  const options = usePagedQuery(listRecipientOptions, criteria);
  const { data: counts } = useLocalQuery(countRecipientOptions, criteria);
  const channel = useLocalQuery(getMessageText).data?.channel ?? 'email';
  const selectedCount = counts?.selectedCount ?? 0;

  const toggleCustomer = useCallback(
    (customerId: string) => writeLocally((transaction) => toggleRecipient(transaction, customerId)),
    [writeLocally],
  );

  function selectMatches(isSelected: boolean): void {
    void writeLocally((transaction) =>
      selectMatchingRecipients(transaction, { criteria, isSelected }),
    );
  }

  function clearFilters(): void {
    setFilter(EMPTY_CUSTOMER_FILTER);
    setSearchText('');
  }

  return (
    <Screen
      header={
        <>
          <StackHeader title="Choose recipients">
            {selectedCount > 0 && (
              <Button
                label="Clear"
                accessibilityLabel="Clear recipients"
                variant="text"
                isCompact
                onPress={() => writeLocally(clearRecipients)}
              />
            )}
          </StackHeader>
          <CustomerSearchBar {...criteria} onSearch={setSearchText} onFilter={setFilter} />
        </>
      }
      footer={
        <Button
          label={joinDetails('Done', selectedCount > 0 && `${formatInteger(selectedCount)} chosen`)}
          onPress={goBack}
        />
      }
    >
      <QueryList
        source={options}
        getKey={({ id }) => id}
        getSectionTitle={getSectionLetter}
        listHeader={
          counts && (
            <Card>
              <CheckboxRow
                title={`Select all ${formatInteger(counts.matchCount)}`}
                value={counts.selectedMatchCount === counts.matchCount}
                onChange={selectMatches}
              />
            </Card>
          )
        }
        renderItem={(option) => (
          <RecipientOptionRow option={option} channel={channel} onToggle={toggleCustomer} />
        )}
        onClearFilters={searchText || isFilterActive(filter) ? clearFilters : undefined}
        emptyView={
          <MessageView
            icon={UsersRound}
            title="No customers yet"
            message="Add a customer to write to her."
          >
            <Button label="Add a customer" onPress={() => navigation.navigate('CustomerForm')} />
          </MessageView>
        }
      />
    </Screen>
  );
}
