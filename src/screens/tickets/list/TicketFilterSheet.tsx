import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip, ChipGroup, ScrollRow } from '../../../components/Chip';
import { DateRangeField } from '../../../components/DateRangeField';
import { Field } from '../../../components/form/Field';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { Stack } from '../../../components/Stack';
import { ToggleSettingRow } from '../../../components/ToggleSettingRow';
import { Text } from '../../../components/Text';
import { formatFullName } from '../../../domain/personName';
import { formatCount } from '../../../domain/text';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { listRecentCustomers } from '../../../storage/recentCustomerRepository';
import { countTickets } from '../../../storage/ticketRepository';
import { type ListFilters, INITIAL_SHEET_FILTERS, toTicketFilter } from './ticketList.model';

const SUGGESTED_CUSTOMER_COUNT = 8;

interface FilterProps {
  filters: ListFilters;
  onChange(changes: Partial<ListFilters>): void;
}

export function TicketFilterSheet({
  filters,
  onChange,
  onClose,
}: FilterProps & { onClose(): void }) {
  const { data: ticketCount } = useLocalQuery(countTickets, toTicketFilter(filters));
  return (
    <Sheet
      title="Filter tickets"
      onClose={onClose}
      footer={
        <Stack direction="row" gap="sm">
          <Button label="Reset" variant="tonal" onPress={() => onChange(INITIAL_SHEET_FILTERS)} />
          <Stack flex={1}>
            <Button
              label={`Show ${ticketCount === undefined ? 'tickets' : formatCount(ticketCount, 'ticket')}`}
              onPress={onClose}
            />
          </Stack>
        </Stack>
      }
    >
      <CustomerField filters={filters} onChange={onChange} />
      <DateRangeField
        label="Sale date"
        value={filters.dateRange}
        onChange={(dateRange) => onChange({ dateRange })}
      />
      <Card>
        <ToggleSettingRow
          title="Unpaid only"
          subtitle="Completed tickets with a balance"
          value={filters.isUnpaid}
          onChange={(isUnpaid) => onChange({ isUnpaid })}
        />
      </Card>
    </Sheet>
  );
}

function CustomerField({ filters: { customer }, onChange }: FilterProps) {
  return (
    <Field label="Customer">
      {customer ? (
        <ChipGroup>
          <Chip
            label={customer.name}
            accessibilityLabel={`Remove ${customer.name}`}
            isSelected
            trailingIcon={X}
            onPress={() => onChange({ customer: null })}
          />
        </ChipGroup>
      ) : (
        <CustomerSearch onChange={onChange} />
      )}
    </Field>
  );
}

function CustomerSearch({ onChange }: Pick<FilterProps, 'onChange'>) {
  const [searchText, setSearchText] = useState('');
  const { data: customers } = useLocalQuery(listRecentCustomers, {
    searchText,
    limit: SUGGESTED_CUSTOMER_COUNT,
  });
  return (
    <>
      <SearchField placeholder="Find a customer" searchText={searchText} onSearch={setSearchText} />
      {customers?.length === 0 && (
        <Text variant="caption" color="textMuted">
          No customer has that name.
        </Text>
      )}
      <ScrollRow>
        {customers?.map(({ id, ...personName }) => {
          const name = formatFullName(personName);
          return (
            <Chip key={id} label={name} onPress={() => onChange({ customer: { id, name } })} />
          );
        })}
      </ScrollRow>
    </>
  );
}
