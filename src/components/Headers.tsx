import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { useGoBack } from '../hooks/useGoBack';
import { IconButton } from './IconButton';
import { Stack } from './Stack';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Actions at the trailing edge. */
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, children }: HeaderProps) {
  return (
    <Stack direction="row" gap="sm" align="center">
      <Stack flex={1} gap="none">
        <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {/* The space keeps the line's height while the subtitle loads. */}
          {subtitle ?? ' '}
        </Text>
      </Stack>
      {children}
    </Stack>
  );
}

export function BackButton({ isClose }: { isClose?: boolean }) {
  const goBack = useGoBack();
  return (
    <IconButton
      icon={isClose ? X : ChevronLeft}
      label={isClose ? 'Close' : 'Back'}
      onPress={goBack}
    />
  );
}

export function StackHeader({
  title,
  subtitle,
  isClose,
  children,
}: HeaderProps & { isClose?: boolean }) {
  return (
    <Stack direction="row" align="center">
      <BackButton isClose={isClose} />
      <Stack flex={1} gap="none">
        <Text
          role="heading"
          variant="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.75}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Stack>
  );
}
