import type { ReactNode } from 'react';

import type { IconGlyph } from '../../components/Icon';
import { IconTile, Row } from '../../components/Row';
import { Text } from '../../components/Text';

interface MenuRowProps {
  icon: IconGlyph;
  title: string;
  subtitle?: string;
  /** The current setting, as text or as a badge. */
  value?: ReactNode;
  onPress(): void;
}

export function MenuRow({ icon, value, ...rowProps }: MenuRowProps) {
  return (
    <Row
      leading={<IconTile icon={icon} />}
      trailing={typeof value === 'string' ? <Text color="textMuted">{value}</Text> : value}
      hasChevron
      {...rowProps}
    />
  );
}
