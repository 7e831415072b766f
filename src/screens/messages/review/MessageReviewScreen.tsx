import { CommonActions } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/form/Field';
import { StackHeader } from '../../../components/Headers';
import { MessageView, ReadErrorView } from '../../../components/MessageView';
import { Screen, ScrollContent } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { Text } from '../../../components/Text';
import type { Profile } from '../../../domain/records';
import { joinDetails } from '../../../domain/text';
import { useAccount, useServices, useSyncStatus } from '../../../hooks/appContext';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import type { StackScreenProps } from '../../../navigation/routes';
import { getProfile } from '../../../storage/profileRepository';
import { type CheckedDraft, sendMessageDraft } from '../../../sync/messageRequests';
import { describeRequestError } from '../../../sync/onlineRequest';
import { describeErrorCode } from '../message.model';
import { MessagePreview } from './MessagePreview';
import {
  getReviewState,
  getSendLabel,
  groupSkippedNames,
  listReachableRecipients,
} from './review.model';
import { ReviewNotices } from './ReviewNotices';
import { SenderSheet } from './SenderSheet';
import { useDraftCheck } from './useDraftCheck';

const TITLE = 'Review';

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
    return <ReviewContent draft={check.draft} profile={profileQuery.data} onSent={openResults} />;
  }
  return (
    <Screen header={<StackHeader title={TITLE} />}>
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

interface ReviewContentProps {
  draft: CheckedDraft;
  profile: Profile;
  onSent(sendId: string): void;
}

function ReviewContent({ draft, profile, onSent }: ReviewContentProps) {
  const account = useAccount();
  const { haptics } = useServices();
  const [isSenderSheetOpen, setIsSenderSheetOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const state = getReviewState(draft, profile);
  const recipients = listReachableRecipients(draft);
  const skippedCount = draft.recipients.length - recipients.length;

  const [sendDraft, isSending] = useExclusiveAction(async () => {
    setErrorMessage(null);
    try {
      const send = await sendMessageDraft(account, draft);
      haptics.playEffect('success');
      onSent(send.id);
    } catch (error) {
      setErrorMessage(describeRequestError(error));
    }
  });

  return (
    <Screen
      header={
        <StackHeader
          title={TITLE}
          subtitle={joinDetails(
            `${recipients.length} will get it`,
            skippedCount > 0 && `${skippedCount} skipped`,
          )}
        />
      }
      footer={
        <>
          {errorMessage && <FieldError message={errorMessage} />}
          {state === 'senderIncomplete' ? (
            <Button label="Add your address" onPress={() => setIsSenderSheetOpen(true)} />
          ) : (
            <Button
              label={getSendLabel(draft)}
              icon={Send}
              isDisabled={state !== 'ready'}
              isLoading={isSending}
              onPress={sendDraft}
            />
          )}
        </>
      }
    >
      <ScrollContent>
        <ReviewNotices draft={draft} state={state} />
        <MessagePreview text={draft.text} recipients={recipients} sender={profile} />
        {skippedCount > 0 && <SectionTitle title="Skipped" />}
        {groupSkippedNames(draft).map(([skipCode, names]) => (
          <Card key={skipCode} isPadded>
            <Text variant="label">
              {joinDetails(describeErrorCode(skipCode, draft.text.channel), String(names.length))}
            </Text>
            <Text variant="caption" color="textMuted">
              {names.join(', ')}
            </Text>
          </Card>
        ))}
      </ScrollContent>
      {isSenderSheetOpen && (
        <SenderSheet profile={profile} onClose={() => setIsSenderSheetOpen(false)} />
      )}
    </Screen>
  );
}
