import type { ReactNode } from 'react';

import type { Tone } from '../theme/colors';
import { Card } from './Card';
import type { IconGlyph } from './Icon';
import { IconTile } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface NoticeCardProps {
  icon: IconGlyph;
  tone: Tone;
  title: string;
  subtitle?: string;
  message: string;
  /** Compact buttons with the next action. */
  children?: ReactNode;
}

export function NoticeCard({ icon, tone, title, subtitle, message, children }: NoticeCardProps) {
  return (
    <Card isPadded>
      <Stack direction="row" align="center">
        <IconTile icon={icon} tone={tone} />
        <Stack flex={1} gap="none">
          <Text variant="label">{title}</Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
      </Stack>
      <Text color="textMuted">{message}</Text>
      {children}
    </Card>
  );
}
