import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';

import { Avatar } from '../../../components/Avatar';
import { RowGroup } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatAddressLines } from '../../../domain/address';
import { personalizeText } from '../../../domain/messageTemplate';
import { formatFullName } from '../../../domain/personName';
import type { Profile } from '../../../domain/records';
import { countSegments } from '../../../domain/smsSegments';
import { formatCount } from '../../../domain/text';
import { type MessageText, toSendText } from '../../../storage/messageDraftRepository';
import { createStylesHook } from '../../../theme/themeContext';
import type { CheckedRecipient } from './review.model';

interface MessagePreviewProps {
  text: MessageText;
  recipients: CheckedRecipient[];
  sender: Profile;
}

/** Pages through the message as each recipient gets it. */
export function MessagePreview({ text, recipients, sender }: MessagePreviewProps) {
  const styles = useStyles();
  const [index, setIndex] = useState(0);
  const recipient = recipients[index];
  if (!recipient) return null;
  const name = formatFullName(recipient);
  const { subject, body } = toSendText(text);
  const personalBody = personalizeText(body, recipient.firstName);
  const emailFooterLines = [
    sender.displayName,
    sender.phone,
    formatAddressLines(sender.address).join(', '),
    'Unsubscribe',
  ];

  return (
    <>
      <Stack direction="row" gap="sm" align="center">
        <Text role="heading" variant="overline" color="textMuted" style={styles.title}>
          {`Preview ${index + 1} of ${recipients.length}`}
        </Text>
        <IconButton
          icon={ChevronLeft}
          label="Previous recipient"
          isDisabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        <IconButton
          icon={ChevronRight}
          label="Next recipient"
          isDisabled={index === recipients.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      </Stack>
      <RowGroup>
        <Row leading={<Avatar name={name} />} title={name} subtitle={recipient.address} />
        <Stack aria-live="polite" style={styles.message}>
          {subject ? (
            <Text variant="heading">{personalizeText(subject, recipient.firstName)}</Text>
          ) : null}
          <Text>{personalBody}</Text>
          <Text variant="caption" color="textMuted">
            {text.channel === 'email'
              ? emailFooterLines.filter(Boolean).join('\n')
              : `Counts as ${formatCount(countSegments(personalBody), 'text')}`}
          </Text>
        </Stack>
      </RowGroup>
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  title: { flex: 1 },
  message: { padding: spacing.lg },
}));
