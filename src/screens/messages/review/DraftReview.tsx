import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/form/Field';
import { StackHeader } from '../../../components/Headers';
import { Screen, ScrollContent } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import type { Profile } from '../../../domain/records';
import { joinDetails } from '../../../domain/text';
import { useAccount, useServices } from '../../../hooks/appContext';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useGoBack } from '../../../hooks/useGoBack';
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

interface DraftReviewProps {
  draft: CheckedDraft;
  profile: Profile;
  onSent(sendId: string): void;
}

export function DraftReview({ draft, profile, onSent }: DraftReviewProps) {
  const account = useAccount();
  const goBack = useGoBack();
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
          title="Review"
          subtitle={joinDetails(
            `${recipients.length} will get it`,
            skippedCount > 0 && `${skippedCount} skipped`,
          )}
        />
      }
      footer={
        <>
          {errorMessage && <FieldError message={errorMessage} />}
          {state === 'ready' && (
            <Button
              label={getSendLabel(draft)}
              icon={Send}
              isLoading={isSending}
              onPress={sendDraft}
            />
          )}
          {state === 'senderIncomplete' && (
            <Button label="Add your address" onPress={() => setIsSenderSheetOpen(true)} />
          )}
          {(state === 'noRecipients' || state === 'overQuota') && (
            <Button label="Back to your draft" variant="tonal" onPress={goBack} />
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
