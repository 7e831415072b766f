import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';

import { Avatar } from '../../../components/Avatar';
import { RowGroup } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { MARKET } from '../../../config/market';
import { formatAddressLines } from '../../../domain/address';
import { personalizeText } from '../../../domain/messageTemplate';
import { type MessageText, toSendText } from '../../../domain/messageText';
import { formatFullName } from '../../../domain/personName';
import { formatPhoneNumber } from '../../../domain/phoneNumber';
import type { Profile } from '../../../domain/records';
import { countSegments } from '../../../domain/smsSegments';
import { formatCount } from '../../../domain/text';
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
  const address = recipient.address ?? '';
  const isEmail = text.channel === 'email';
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
        <Row
          leading={<Avatar name={name} />}
          title={name}
          subtitle={isEmail ? address : formatPhoneNumber(address, MARKET.phoneRegionCode)}
        />
        <Stack aria-live="polite" style={styles.message}>
          {subject ? (
            <Text variant="heading">{personalizeText(subject, recipient.firstName)}</Text>
          ) : null}
          <Text>{personalBody}</Text>
        </Stack>
        <Text variant="caption" color="textMuted" style={styles.footer}>
          {isEmail
            ? emailFooterLines.filter(Boolean).join('\n')
            : `Counts as ${formatCount(countSegments(personalBody), 'text')}`}
        </Text>
      </RowGroup>
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  title: { flex: 1 },
  message: { paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
  footer: { padding: spacing.md },
}));
