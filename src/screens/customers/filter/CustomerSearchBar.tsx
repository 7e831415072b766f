import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Chip, ScrollRow } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { SearchField } from '../../../components/SearchField';
import { Stack } from '../../../components/Stack';
import {
  type CustomerFilter,
  EMPTY_CUSTOMER_FILTER,
  isFilterActive,
  toggleFilterTag,
} from '../../../domain/customerFilter';
import { formatDateRange } from '../../../domain/dateRange';
import { formatInteger } from '../../../domain/text';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useToday } from '../../../hooks/useToday';
import { countCustomers } from '../../../storage/customerRepository';
import { CustomerFilterSheet } from './CustomerFilterSheet';
import { formatTagCount, useFilterTags } from './useFilterTags';

interface CustomerSearchBarProps {
  searchText: string;
  /** Must keep its identity between renders, as a state setter does. */
  onSearch(searchText: string): void;
  filter: CustomerFilter;
  onFilter(filter: CustomerFilter): void;
}

/** The search field, the filter button with its sheet, and the chips. It goes in a screen's header. */
export function CustomerSearchBar({
  searchText,
  onSearch,
  filter,
  onFilter,
}: CustomerSearchBarProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Stack direction="row" gap="sm" align="center">
        <SearchField placeholder="Search by name" searchText={searchText} onSearch={onSearch} />
        <IconButton
          icon={SlidersHorizontal}
          label="Filter"
          variant={isFilterActive(filter) ? 'tonal' : 'outlined'}
          onPress={() => {
            Keyboard.dismiss();
            setIsSheetOpen(true);
          }}
        />
      </Stack>
      <FilterChips filter={filter} onFilter={onFilter} />
      {isSheetOpen && (
        <CustomerFilterSheet
          filter={filter}
          searchText={searchText}
          onApply={onFilter}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

/** The active criteria come first and are removable. The other tags follow as shortcuts. */
function FilterChips({ filter, onFilter }: Pick<CustomerSearchBarProps, 'filter' | 'onFilter'>) {
  const today = useToday();
  const tags = useFilterTags(filter);
  const { data: customerCount } = useLocalQuery(countCustomers);
  const isActive = isFilterActive(filter);
  if (tags.length === 0 && !isActive) return null;

  const renderRemovableChip = (label: string, remainingFilter: CustomerFilter) => (
    <Chip
      key={label}
      label={label}
      accessibilityLabel={`Remove filter ${label}`}
      isSelected
      trailingIcon={X}
      onPress={() => onFilter(remainingFilter)}
    />
  );
  const renderRangeChip = (prefix: string, field: 'orderDateRange' | 'profileDateRange') =>
    filter[field] &&
    renderRemovableChip(`${prefix}: ${formatDateRange(filter[field], today)}`, {
      ...filter,
      [field]: null,
    });

  return (
    // The key scrolls the row to its start, where a newly active chip appears.
    <ScrollRow key={JSON.stringify(filter)}>
      <Chip
        label={customerCount === undefined ? 'All' : `All ${formatInteger(customerCount)}`}
        isSelected={!isActive}
        onPress={() => onFilter(EMPTY_CUSTOMER_FILTER)}
      />
      {tags
        .filter(({ id }) => filter.tagIds.includes(id))
        .map(({ id, name }) => renderRemovableChip(name, toggleFilterTag(filter, id)))}
      {renderRangeChip('Ordered', 'orderDateRange')}
      {renderRangeChip('Added', 'profileDateRange')}
      {tags
        .filter(({ id }) => !filter.tagIds.includes(id))
        .map((tag) => (
          <Chip
            key={tag.id}
            label={formatTagCount(tag)}
            isSelected={false}
            onPress={() => onFilter(toggleFilterTag(filter, tag.id))}
          />
        ))}
    </ScrollRow>
  );
}
