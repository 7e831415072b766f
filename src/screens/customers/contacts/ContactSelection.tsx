import { FlashList } from '@shopify/flash-list';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Info from 'lucide-react-native/icons/info';
import { useCallback, useMemo, useState } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { StackHeader } from '../../../components/Headers';
import { IconButton } from '../../../components/IconButton';
import { NoMatchView } from '../../../components/MessageView';
import { Meter } from '../../../components/Meter';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { SectionTitle } from '../../../components/SectionTitle';
import { Stack } from '../../../components/Stack';
import { formatCount, formatInteger } from '../../../domain/text';
import { createStylesHook } from '../../../theme/themeContext';
import { searchCandidates } from './contactImport.model';
import { ContactRow } from './ContactRow';
import { useContactImport } from './useContactImport';
import type { LoadedCandidates } from './useImportCandidates';

interface ContactSelectionProps extends LoadedCandidates {
  onExtendAccess(): void;
  onUseSpreadsheet(): void;
}

export function ContactSelection({
  candidates,
  isAccessLimited,
  unreadableCount,
  onExtendAccess,
  onUseSpreadsheet,
}: ContactSelectionProps) {
  const styles = useStyles();
  const { importCandidates, isImporting, progress } = useContactImport();
  const [searchText, setSearchText] = useState('');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const matches = useMemo(() => searchCandidates(candidates, searchText), [candidates, searchText]);
  const selectableIds = useMemo(
    () => matches.flatMap(({ contactId, isAlreadyAdded }) => (isAlreadyAdded ? [] : contactId)),
    [matches],
  );
  const selection = candidates.filter(({ contactId }) => selectedIds.has(contactId));
  const isAllSelected = selectableIds.every((contactId) => selectedIds.has(contactId));

  const changeSelection = useCallback((contactIds: string[], isSelected: boolean) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      contactIds.forEach((id) => (isSelected ? nextIds.add(id) : nextIds.delete(id)));
      return nextIds;
    });
  }, []);
  const selectAllAction = {
    label: isAllSelected ? 'Select none' : 'Select all',
    onPress: () => changeSelection(selectableIds, !isAllSelected),
  };

  const listHeader = (
    <Stack style={styles.listHeader}>
      {isAccessLimited && (
        <Banner icon={Info} tone="info" message="You shared only some contacts.">
          <Button label="Share more" variant="text" isCompact onPress={onExtendAccess} />
        </Banner>
      )}
      {unreadableCount > 0 && (
        <Banner
          icon={CircleAlert}
          tone="warning"
          message={`${formatCount(unreadableCount, 'contact')} could not be read.`}
        />
      )}
      <SectionTitle
        title={formatCount(matches.length, 'contact')}
        action={selectableIds.length > 0 ? selectAllAction : undefined}
      />
    </Stack>
  );

  return (
    <Screen
      header={
        <>
          <StackHeader
            isClose
            title="Import contacts"
            subtitle={`${formatInteger(selection.length)} selected`}
          >
            <IconButton
              icon={FileSpreadsheet}
              label="Import from a spreadsheet"
              onPress={onUseSpreadsheet}
            />
          </StackHeader>
          <SearchField
            placeholder="Search contacts"
            searchText={searchText}
            onSearch={setSearchText}
          />
        </>
      }
      footer={
        <>
          {isImporting && <Meter label="Import progress" fraction={progress} />}
          <Button
            label={
              selection.length > 0
                ? `Import ${formatCount(selection.length, 'contact')}`
                : 'Choose who to import'
            }
            isDisabled={selection.length === 0}
            isLoading={isImporting}
            onPress={() => importCandidates(selection)}
          />
        </>
      }
    >
      {matches.length === 0 ? (
        <NoMatchView onClearFilters={() => setSearchText('')} />
      ) : (
        <FlashList
          // The key returns the list to its top for each search.
          key={searchText}
          data={matches}
          keyExtractor={({ contactId }) => contactId}
          renderItem={({ item }) => (
            <ContactRow
              candidate={item}
              isSelected={selectedIds.has(item.contactId)}
              onChange={changeSelection}
            />
          )}
          ListHeaderComponent={listHeader}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  listHeader: { paddingTop: spacing.sm, paddingBottom: spacing.md },
}));
