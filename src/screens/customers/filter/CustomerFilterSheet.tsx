import { useState } from 'react';

import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { DateRangeField } from '../../../components/DateRangeField';
import { Field } from '../../../components/form/Field';
import { Sheet } from '../../../components/Sheet';
import { Stack } from '../../../components/Stack';
import {
  type CustomerFilter,
  EMPTY_CUSTOMER_FILTER,
  isFilterActive,
  toggleFilterTag,
} from '../../../domain/customerFilter';
import { formatCount } from '../../../domain/text';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { countMatchingCustomers } from '../../../storage/customerRepository';
import { formatTagCount, useFilterTags } from './useFilterTags';

interface CustomerFilterSheetProps {
  filter: CustomerFilter;
  /** The live count also applies this text. */
  searchText?: string;
  /** Called before `onClose` when she confirms. Closing the sheet otherwise changes nothing. */
  onApply(filter: CustomerFilter): void;
  onClose(): void;
}

export function CustomerFilterSheet({
  filter: appliedFilter,
  searchText = '',
  onApply,
  onClose,
}: CustomerFilterSheetProps) {
  const [filter, setFilter] = useState(appliedFilter);
  const tags = useFilterTags(filter);
  const { data: matchCount } = useLocalQuery(countMatchingCustomers, { searchText, filter });
  const countText = matchCount === undefined ? 'customers' : formatCount(matchCount, 'customer');

  function applyFilter(): void {
    onApply(filter);
    onClose();
  }

  return (
    <Sheet
      title="Filter customers"
      onClose={onClose}
      footer={
        <Stack direction="row" gap="sm">
          <Button
            label="Reset"
            variant="tonal"
            isDisabled={!isFilterActive(filter)}
            onPress={() => setFilter(EMPTY_CUSTOMER_FILTER)}
          />
          <Stack flex={1}>
            <Button label={`Show ${countText}`} onPress={applyFilter} />
          </Stack>
        </Stack>
      }
    >
      <Field
        label="Has any of these tags"
        hint={tags.length === 0 ? 'No tags yet. Add one on a customer’s page.' : undefined}
      >
        <ChipGroup>
          {tags.map((tag) => (
            <Chip
              key={tag.id}
              label={formatTagCount(tag)}
              accessibilityLabel={`Tag: ${tag.name}`}
              isSelected={filter.tagIds.includes(tag.id)}
              onPress={() => setFilter(toggleFilterTag(filter, tag.id))}
            />
          ))}
        </ChipGroup>
      </Field>
      <DateRangeField
        label="Ordered"
        value={filter.orderDateRange}
        onChange={(orderDateRange) => setFilter({ ...filter, orderDateRange })}
      />
      <DateRangeField
        label="Added to your book"
        value={filter.profileDateRange}
        onChange={(profileDateRange) => setFilter({ ...filter, profileDateRange })}
      />
    </Sheet>
  );
}
