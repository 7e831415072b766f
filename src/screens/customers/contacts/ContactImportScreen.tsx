import BookUser from 'lucide-react-native/icons/book-user';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Lock from 'lucide-react-native/icons/lock';

import { Button } from '../../../components/Button';
import { StackHeader } from '../../../components/Headers';
import { MessageView } from '../../../components/MessageView';
import { Screen } from '../../../components/Screen';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { useServices } from '../../../hooks/appContext';
import type { StackScreenProps } from '../../../navigation/routes';
import { ContactSelection } from './ContactSelection';
import { useImportCandidates } from './useImportCandidates';

const STATUS_MESSAGES = {
  requestable: {
    icon: BookUser,
    title: 'Bring in your customers',
    message:
      'Your phone will ask to share your contacts. Only the people you pick are saved to your book.',
  },
  denied: {
    icon: Lock,
    title: 'Contacts are turned off',
    message:
      'To pick customers from your contacts, allow Contacts for Dewbook in Settings. Only the people you pick are saved.',
  },
  error: {
    icon: CircleAlert,
    title: 'Your contacts could not be read',
    message: 'Your phone’s contact list did not respond. Nothing was imported.',
  },
  noneShared: {
    icon: BookUser,
    title: 'No contacts shared yet',
    message: 'Dewbook sees only the contacts that you share with it.',
  },
  empty: {
    icon: BookUser,
    title: 'No contacts on this phone',
    message: 'If they are in an email account, turn on its contacts in your phone’s settings.',
  },
};

export function ContactImportScreen({ navigation }: StackScreenProps<'ContactImport'>) {
  const { links } = useServices();
  const { state, retryLoad, requestAccess, extendAccess } = useImportCandidates();
  const openSpreadsheetImport = () =>
    navigation.replace('SpreadsheetImport', { kind: 'customers' });
  if (state.status === 'loaded') {
    return (
      <ContactSelection
        {...state}
        onExtendAccess={extendAccess}
        onUseSpreadsheet={openSpreadsheetImport}
      />
    );
  }

  const actions = {
    requestable: { label: 'Continue', onPress: requestAccess },
    denied: { label: 'Open Settings', onPress: () => links.openSettings() },
    error: { label: 'Retry', onPress: retryLoad },
    noneShared: { label: 'Share contacts', onPress: extendAccess },
    empty: { label: 'Check again', onPress: retryLoad },
  };
  return (
    <Screen
      header={<StackHeader isClose title="Import contacts" />}
      footer={
        <Button
          label="Import from a spreadsheet"
          icon={FileSpreadsheet}
          variant="tonal"
          onPress={openSpreadsheetImport}
        />
      }
    >
      {state.status === 'loading' ? (
        <SkeletonRows />
      ) : (
        <MessageView {...STATUS_MESSAGES[state.status]}>
          <Button {...actions[state.status]} />
        </MessageView>
      )}
    </Screen>
  );
}
