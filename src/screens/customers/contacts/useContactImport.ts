import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useSnackbar } from '../../../components/SnackbarProvider';
import { useServices } from '../../../hooks/appContext';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { useToday } from '../../../hooks/useToday';
import { importContacts, type ImportedContact } from '../../../storage/contactImportRepository';
import { cleanAnnualDate, describeImport, type ImportCandidate } from './contactImport.model';

/** How many contacts' dates are read at once, and between two progress updates. */
const DATE_BATCH_SIZE = 100;

/** Imports the selected contacts in one transaction. It finishes even if she leaves the screen. */
export function useContactImport() {
  const navigation = useNavigation();
  const { contacts } = useServices();
  const writeLocally = useLocalWrite();
  const showSnackbar = useSnackbar();
  const today = useToday();
  const [progress, setProgress] = useState(0);

  async function addDates({ contactId, details }: ImportCandidate): Promise<ImportedContact> {
    const { birthday, anniversary } = await contacts.getDates(contactId);
    return {
      ...details,
      birthday: cleanAnnualDate(birthday, today),
      anniversary: cleanAnnualDate(anniversary, today),
    };
  }

  const [importCandidates, isImporting] = useExclusiveAction(
    async (candidates: readonly ImportCandidate[]) => {
      const datedContacts: ImportedContact[] = [];
      for (let offset = 0; offset < candidates.length; offset += DATE_BATCH_SIZE) {
        setProgress(offset / candidates.length);
        const batch = candidates.slice(offset, offset + DATE_BATCH_SIZE);
        datedContacts.push(...(await Promise.all(batch.map(addDates))));
      }
      setProgress(1);
      const result = await writeLocally((transaction) =>
        importContacts(transaction, datedContacts),
      );
      if (!result.isSaved) return;
      if (navigation.isFocused())
        navigation.navigate('Tabs', { screen: 'Customers' }, { pop: true });
      showSnackbar(describeImport(result.value, candidates.length));
    },
  );

  return { importCandidates, isImporting, progress };
}
