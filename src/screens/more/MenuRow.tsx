import type { ReactNode } from 'react';

import { Icon, type IconGlyph } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';

interface MenuRowProps {
  icon: IconGlyph;
  title: string;
  /** The current setting, as text or as a badge. */
  value?: ReactNode;
  onPress(): void;
}

export function MenuRow({ icon, value, ...rowProps }: MenuRowProps) {
  return (
    <Row
      leading={<Icon glyph={icon} color="primary" size={22} />}
      trailing={typeof value === 'string' ? <Text color="textMuted">{value}</Text> : value}
      hasChevron
      isCompact
      {...rowProps}
    />
  );
}
