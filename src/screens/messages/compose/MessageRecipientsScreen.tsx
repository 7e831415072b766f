import UsersRound from 'lucide-react-native/icons/users-round';
import { memo, useCallback, useState } from 'react';

import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { StackHeader } from '../../../components/Headers';
import { MessageView } from '../../../components/MessageView';
import { QueryList } from '../../../components/QueryList';
import { Screen } from '../../../components/Screen';
import { EMPTY_CUSTOMER_FILTER, isFilterActive } from '../../../domain/customerFilter';
import { formatFullName } from '../../../domain/personName';
import { formatInteger, joinDetails } from '../../../domain/text';
import { useGoBack } from '../../../hooks/useGoBack';
import { useLocalQuery, usePagedQuery } from '../../../hooks/useLocalQuery';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import type { StackScreenProps } from '../../../navigation/routes';
import {
  clearRecipients,
  countRecipientOptions,
  getMessageText,
  listRecipientOptions,
  type RecipientOption,
  selectMatchingRecipients,
  toggleRecipient,
} from '../../../storage/messageDraftRepository';
import { getSectionLetter } from '../../customers/customerList.model';
import { CustomerSearchBar } from '../../customers/filter/CustomerSearchBar';
import { type Channel, describeErrorCode } from '../message.model';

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

  function showEveryone(): void {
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
        onClearFilters={searchText || isFilterActive(filter) ? showEveryone : undefined}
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

function describeContact(option: RecipientOption, channel: Channel): string {
  if (channel === 'sms' && option.isSmsOptedOut) return describeErrorCode('sms_opted_out', channel);
  const address = channel === 'email' ? option.email : option.phones[0];
  return address ?? describeErrorCode('no_address', channel);
}

interface RecipientOptionRowProps {
  option: RecipientOption;
  channel: Channel;
  onToggle(customerId: string): void;
}

const RecipientOptionRow = memo(function RecipientOptionRow({
  option,
  channel,
  onToggle,
}: RecipientOptionRowProps) {
  const name = formatFullName(option);
  return (
    <Card>
      <CheckboxRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={describeContact(option, channel)}
        value={option.isSelected}
        onChange={() => onToggle(option.id)}
      />
    </Card>
  );
});
