import Trash from 'lucide-react-native/icons/trash';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { Field } from '../../../components/form/Field';
import { FormTextField } from '../../../components/form/FormTextField';
import { StackHeader } from '../../../components/Headers';
import { IconButton } from '../../../components/IconButton';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { QueryScreen } from '../../../components/QueryScreen';
import { IconTile, Row } from '../../../components/Row';
import { FormScreen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Stack } from '../../../components/Stack';
import { EMPTY_MESSAGE_TEXT } from '../../../domain/messageText';
import { selectLongestNames } from '../../../domain/smsSegments';
import { formatCount } from '../../../domain/text';
import { useAccount } from '../../../hooks/appContext';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import type { StackScreenProps } from '../../../navigation/routes';
import {
  clearMessageDraft,
  getMessageDraft,
  type MessageDraft,
} from '../../../storage/messageDraftRepository';
import { CHANNEL_LABELS } from '../message.model';
import { describeSegments, summarizeRecipients } from './compose.model';
import { StarterChips } from './StarterChips';
import { useMessageForm } from './useMessageForm';

const TITLE = 'Group message';
const BODY_LINE_COUNT = 7;
const CHANNEL_OPTIONS = (['email', 'sms'] as const).map((value) => ({
  value,
  label: CHANNEL_LABELS[value],
}));

type ComposeProps = StackScreenProps<'MessageCompose'>;

export function MessageComposeScreen(props: ComposeProps) {
  return (
    <QueryScreen title={TITLE} query={useLocalQuery(getMessageDraft)}>
      {(draft) => <ComposeForm draft={draft} {...props} />}
    </QueryScreen>
  );
}

function ComposeForm({ draft, navigation, route }: ComposeProps & { draft: MessageDraft }) {
  const { recipients, recipientCount, senderName } = draft;
  const { database } = useAccount();
  const confirmAction = useConfirmation();
  const writeLocally = useLocalWrite();
  const { form, saveText, replaceText, trackCursor, insertFirstName } = useMessageForm(draft.text);
  const { control, formState } = form;
  const [channel, subject, body] = useWatch({ control, name: ['channel', 'subject', 'body'] });
  const longestNames = useMemo(
    () => selectLongestNames(recipients.map(({ firstName }) => firstName)),
    [recipients],
  );
  const hasText = subject !== '' || body !== '';
  const hasRecipients = recipients.length > 0;

  const openReview = form.handleSubmit(async () => {
    Keyboard.dismiss();
    if (!(await saveText())) return;
    // `draft` can be stale just after the recipients screen closes.
    const storedDraft = await database.read(getMessageDraft);
    if (storedDraft.recipientCount > 0) navigation.navigate('MessageReview');
  });

  async function chooseRecipients(): Promise<void> {
    Keyboard.dismiss();
    await saveText();
    navigation.navigate('MessageRecipients', route.params);
  }

  async function discardDraft(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Discard this draft?',
      message: 'Its text and its list of recipients will be cleared.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed && (await writeLocally(clearMessageDraft)).isSaved)
      replaceText(EMPTY_MESSAGE_TEXT);
  }

  return (
    <FormScreen
      header={
        <StackHeader title={TITLE} subtitle="One private copy each">
          {(hasText || hasRecipients) && (
            <IconButton icon={Trash} label="Discard draft" onPress={discardDraft} />
          )}
        </StackHeader>
      }
      footer={<Button label="Review" onPress={openReview} />}
    >
      <OfflineBanner message="Your draft is saved. Sending needs a connection." />
      <SegmentedControl
        label="Send by"
        options={CHANNEL_OPTIONS}
        value={channel}
        onChange={(value) => {
          form.setValue('channel', value);
          form.clearErrors();
        }}
      />
      <Field
        label="To"
        error={formState.isSubmitted && !hasRecipients ? 'Choose at least one customer' : null}
      >
        <Card>
          <Row
            leading={<IconTile icon={UsersRound} />}
            title={hasRecipients ? formatCount(recipientCount, 'customer') : 'Choose recipients'}
            subtitle={hasRecipients ? summarizeRecipients(draft) : 'By tag, by date or by name'}
            hasChevron
            onPress={chooseRecipients}
          />
        </Card>
      </Field>
      {channel === 'email' && (
        <FormTextField
          formControl={control}
          name="subject"
          label="Subject"
          placeholder="What’s the news?"
          {...trackCursor('subject')}
        />
      )}
      <Stack gap="sm">
        <FormTextField
          formControl={control}
          name="body"
          label="Message"
          placeholder="Hi {firstName}, …"
          multiline
          numberOfLines={BODY_LINE_COUNT}
          hint={channel === 'sms' ? describeSegments(body, longestNames) : undefined}
          {...trackCursor('body')}
        />
        <Stack direction="row">
          <Button
            label="Insert first name"
            icon={UserRoundPlus}
            variant="tonal"
            isCompact
            onPress={insertFirstName}
          />
        </Stack>
      </Stack>
      <StarterChips
        text={{ channel, subject, body }}
        senderName={senderName}
        onReplace={replaceText}
      />
    </FormScreen>
  );
}
