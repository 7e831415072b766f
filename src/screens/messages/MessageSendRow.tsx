import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo } from 'react';

import { Badge, type BadgeProps } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconTile, Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import type { MessageSend } from '../../domain/records';
import { joinDetails } from '../../domain/text';
import { CHANNEL_LABELS, countStatuses, getMessageTitle, summarizeSend } from './message.model';

interface MessageSendRowProps {
  send: MessageSend;
  onPress(sendId: string): void;
}

function getBadge(send: MessageSend): BadgeProps | null {
  const { queued, failed } = countStatuses(send);
  if (queued === 0) return failed > 0 ? { label: 'Some failed', tone: 'error' } : null;
  return send.deliveryMethod === 'device'
    ? { label: 'Unfinished', tone: 'warning' }
    : { label: 'Sending', tone: 'info' };
}

export const MessageSendRow = memo(function MessageSendRow({ send, onPress }: MessageSendRowProps) {
  const badge = getBadge(send);
  return (
    <Card>
      <Row
        leading={<IconTile icon={send.channel === 'email' ? Mail : MessageCircle} />}
        title={getMessageTitle(send)}
        subtitle={joinDetails(CHANNEL_LABELS[send.channel], summarizeSend(send))}
        hasChevron
        onPress={() => onPress(send.id)}
      >
        {badge && (
          <Stack direction="row">
            <Badge {...badge} />
          </Stack>
        )}
      </Row>
    </Card>
  );
});
