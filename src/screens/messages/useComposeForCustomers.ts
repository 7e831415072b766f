import { useNavigation } from '@react-navigation/native';

import { useConfirmation } from '../../components/ConfirmationProvider';
import { type CustomerFilter, isFilterActive } from '../../domain/customerFilter';
import { formatCount } from '../../domain/text';
import { useAccount } from '../../hooks/appContext';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import {
  countRecipientOptions,
  type RecipientCounts,
  replaceRecipients,
} from '../../storage/messageRecipientRepository';

interface ListCriteria {
  searchText: string;
  filter: CustomerFilter;
}

/** Returns a function that opens the draft, addressed to the matches of a filtered list. */
export function useComposeForCustomers(): (criteria: ListCriteria) => Promise<void> {
  const navigation = useNavigation();
  const { database } = useAccount();
  const confirmAction = useConfirmation();
  const writeLocally = useLocalWrite();

  async function confirmReplacement(counts: RecipientCounts): Promise<boolean> {
    const { matchCount, selectedCount, selectedMatchCount } = counts;
    const isSameSelection = selectedCount === matchCount && selectedMatchCount === matchCount;
    if (matchCount === 0 || isSameSelection) return false;
    if (selectedCount === 0) return true;
    return confirmAction({
      title: 'Change who gets your draft?',
      message: `It is addressed to ${formatCount(selectedCount, 'customer')}. Its text stays either way.`,
      confirmLabel: `Write to ${formatCount(matchCount, 'customer')}`,
      cancelLabel: 'Keep as it is',
    });
  }

  async function addressDraft(criteria: ListCriteria): Promise<void> {
    const counts = await database.read((reader) => countRecipientOptions(reader, criteria));
    if (await confirmReplacement(counts))
      await writeLocally((transaction) => replaceRecipients(transaction, criteria));
  }

  const [openDraft] = useExclusiveAction(async (criteria: ListCriteria) => {
    if (criteria.searchText || isFilterActive(criteria.filter)) await addressDraft(criteria);
    navigation.navigate('MessageCompose', { filter: criteria.filter });
  });
  return openDraft;
}
