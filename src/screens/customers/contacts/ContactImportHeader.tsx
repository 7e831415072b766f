import { StackActions, useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';

import { StackHeader } from '../../../components/Headers';
import { IconButton } from '../../../components/IconButton';

export function ContactImportHeader({ subtitle }: { subtitle?: string }) {
  const navigation = useNavigation();
  return (
    <StackHeader isClose title="Import contacts" subtitle={subtitle}>
      <IconButton
        icon={FileSpreadsheet}
        label="Import from a spreadsheet"
        onPress={() =>
          navigation.dispatch(StackActions.replace('SpreadsheetImport', { kind: 'customers' }))
        }
      />
    </StackHeader>
  );
}
