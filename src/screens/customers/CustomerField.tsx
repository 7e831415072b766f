import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { Field, FieldButton } from '../../components/form/Field';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatFullName } from '../../domain/personName';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useToday } from '../../hooks/useToday';
import { getCustomer, listCustomers } from '../../storage/customerRepository';
import { CustomerSummaryRow } from './CustomerSummaryRow';

const MAX_RESULT_COUNT = 20;

interface CustomerFieldProps {
  customerId: string | null;
  onChange(customerId: string | null): void;
}

/** An optional customer, chosen in a sheet with a search field. */
export function CustomerField({ customerId, onChange }: CustomerFieldProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: customer } = useLocalQuery(getCustomer, customerId ?? '');

  function selectCustomer(selectedId: string | null): void {
    onChange(selectedId);
    setIsSheetOpen(false);
  }

  return (
    <Field label="Customer">
      <FieldButton
        label="Customer"
        valueText={customer ? formatFullName(customer) : null}
        placeholder="Optional"
        icon={ChevronDown}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetOpen(true);
        }}
      />
      {isSheetOpen && (
        <Sheet
          title="Choose a customer"
          onClose={() => setIsSheetOpen(false)}
          footer={
            customerId && (
              <Button label="No customer" variant="tonal" onPress={() => selectCustomer(null)} />
            )
          }
        >
          <CustomerChoices onSelect={selectCustomer} />
        </Sheet>
      )}
    </Field>
  );
}

function CustomerChoices({ onSelect }: { onSelect(customerId: string): void }) {
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const { data: customers } = useLocalQuery(listCustomers, { searchText, limit: MAX_RESULT_COUNT });
  return (
    <Stack gap="sm">
      <SearchField placeholder="Find a customer" searchText={searchText} onSearch={setSearchText} />
      {customers?.map((customer) => (
        <CustomerSummaryRow
          key={customer.id}
          customer={customer}
          today={today}
          onPress={onSelect}
        />
      ))}
      <Text variant="caption" color="textMuted" align="center">
        {customers?.length === 0 && (searchText ? 'No one has that name.' : 'No customers yet.')}
        {customers?.length === MAX_RESULT_COUNT && 'Type her name to find someone else.'}
      </Text>
    </Stack>
  );
}
