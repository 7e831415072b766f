import { CommonActions } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MailCheck from 'lucide-react-native/icons/mail-check';

import { Button } from '../../../components/Button';
import { StackHeader } from '../../../components/Headers';
import { MessageView, ReadErrorView } from '../../../components/MessageView';
import { Screen } from '../../../components/Screen';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { useSyncStatus } from '../../../hooks/appContext';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import type { StackScreenProps } from '../../../navigation/routes';
import { getProfile } from '../../../storage/profileRepository';
import { DraftReview } from './DraftReview';
import { useDraftCheck } from './useDraftCheck';

export function MessageReviewScreen({ navigation }: StackScreenProps<'MessageReview'>) {
  const [check, repeatCheck] = useDraftCheck();
  const profileQuery = useLocalQuery(getProfile);
  const isOffline = useSyncStatus(({ outcome }) => outcome === 'offline');

  /** Replaces this screen and the compose screen, so that Back does not return to a sent draft. */
  function openResults(sendId: string): void {
    navigation.dispatch((state) => {
      const routes = state.routes.filter(
        ({ name }) => name !== 'MessageCompose' && name !== 'MessageReview',
      );
      return CommonActions.reset({
        ...state,
        index: routes.length,
        routes: [
          ...routes,
          { key: `MessageResults-${sendId}`, name: 'MessageResults', params: { sendId } },
        ],
      });
    });
  }

  if (check.type === 'checked' && profileQuery.data) {
    return <DraftReview draft={check.draft} profile={profileQuery.data} onSent={openResults} />;
  }
  return (
    <Screen header={<StackHeader title="Review" />}>
      {check.type === 'loading' && <SkeletonRows />}
      {check.type === 'checked' && profileQuery.isError && (
        <ReadErrorView onRetry={profileQuery.refetch} />
      )}
      {check.type === 'error' && (
        <MessageView
          icon={isOffline ? CloudOff : CircleAlert}
          title={isOffline ? "You're offline" : "This can't be sent yet"}
          message={`${check.message} Your draft is saved.`}
        >
          <Button label="Try again" onPress={repeatCheck} />
        </MessageView>
      )}
      {check.type === 'alreadySent' && (
        <MessageView
          icon={MailCheck}
          title="Your last message did go out"
          message="The connection dropped before you saw that. Nothing was sent twice."
        >
          <Button label="See results" onPress={() => openResults(check.sendId)} />
        </MessageView>
      )}
    </Screen>
  );
}
