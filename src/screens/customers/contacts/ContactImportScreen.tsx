import BookUser from 'lucide-react-native/icons/book-user';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';

import { Button } from '../../../components/Button';
import { MessageView } from '../../../components/MessageView';
import { Screen } from '../../../components/Screen';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { useServices } from '../../../hooks/appContext';
import { ContactImportHeader } from './ContactImportHeader';
import { ContactSelection } from './ContactSelection';
import { useImportCandidates } from './useImportCandidates';

export function ContactImportScreen() {
  const { links } = useServices();
  const { state, retryLoad, requestAccess, extendAccess } = useImportCandidates();
  if (state.status === 'loaded' && state.candidates.length > 0)
    return <ContactSelection {...state} onExtendAccess={extendAccess} />;

  return (
    <Screen header={<ContactImportHeader />}>
      {state.status === 'loading' && <SkeletonRows />}
      {state.status === 'requestable' && (
        <MessageView
          icon={BookUser}
          title="Bring in your customers"
          message="Your phone will ask to share your contacts. You pick who to add, and only those people are saved to your book."
        >
          <Button label="Continue" onPress={requestAccess} />
        </MessageView>
      )}
      {state.status === 'denied' && (
        <MessageView
          icon={Lock}
          title="Contacts are turned off"
          message="To pick customers from your contacts, allow Contacts for Dewbook in Settings. Only the people you pick are saved."
        >
          <Button label="Open Settings" onPress={() => links.openSettings()} />
        </MessageView>
      )}
      {state.status === 'error' && (
        <MessageView
          icon={CircleAlert}
          title="Your contacts could not be read"
          message="Your phone’s contact list did not respond. Nothing was imported."
        >
          <Button label="Retry" onPress={retryLoad} />
        </MessageView>
      )}
      {state.status === 'loaded' && state.isAccessLimited && (
        <MessageView
          icon={BookUser}
          title="No contacts shared yet"
          message="Dewbook sees only the contacts that you share with it."
        >
          <Button label="Share contacts" onPress={extendAccess} />
        </MessageView>
      )}
      {state.status === 'loaded' && !state.isAccessLimited && (
        <MessageView
          icon={BookUser}
          title="No contacts on this phone"
          message="If they are in an email account, turn on its contacts in your phone’s settings."
        >
          <Button label="Check again" variant="tonal" onPress={retryLoad} />
        </MessageView>
      )}
    </Screen>
  );
}
