import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';

import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Meter } from '../../../components/Meter';
import { MetricRow } from '../../../components/MetricRow';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { MessageSend } from '../../../domain/records';
import { countStatuses, type RecipientStatus, STATUS_STYLES } from '../message.model';

const COLLAPSED_LINE_COUNT = 3;

/** The progress, the counts and the text of a send. */
export function SendSummary({ send }: { send: MessageSend }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const counts = countStatuses(send);
  const isFromDevice = send.deliveryMethod === 'device';
  const totalCount = send.recipients.length - counts.skipped;
  const doneCount = totalCount - counts.queued;
  const statuses: RecipientStatus[] = ['sent', isFromDevice ? 'opened' : 'failed', 'skipped'];

  return (
    <Stack gap="sm">
      {counts.queued > 0 && !isFromDevice && (
        <OfflineBanner message="Sending continues. Results appear when you reconnect." />
      )}
      {counts.queued > 0 && (
        <Card isPadded>
          <Stack gap="sm">
            <Text variant="heading" aria-live="polite">{`${doneCount} of ${totalCount} done`}</Text>
            <Meter fraction={doneCount / totalCount} />
            <Text variant="caption" color="textMuted">
              {isFromDevice
                ? 'You can stop here and continue later.'
                : 'Sending. You can leave this screen or close the app.'}
            </Text>
          </Stack>
        </Card>
      )}
      <MetricRow
        metrics={statuses.map((status) => ({
          value: String(counts[status]),
          label: STATUS_STYLES[status].label,
          color: counts[status] > 0 ? STATUS_STYLES[status].tone : 'textMuted',
        }))}
      />
      {counts.opened > 0 && (
        <Banner
          icon={Info}
          tone="info"
          message="Opened means the text was ready in your messages app. This phone doesn't report whether you sent it."
        />
      )}
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Card isPadded>
          <Stack gap="xs">
            {send.subject ? <Text variant="label">{send.subject}</Text> : null}
            <Text color="textMuted" numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>
              {isExpanded ? send.body : send.body.replace(/\s+/g, ' ')}
            </Text>
          </Stack>
        </Card>
      </Touchable>
    </Stack>
  );
}
