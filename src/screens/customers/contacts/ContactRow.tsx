import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { memo } from 'react';

import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { IconTile, Row } from '../../../components/Row';
import { formatFullName } from '../../../domain/personName';
import { createStylesHook } from '../../../theme/themeContext';
import type { ImportCandidate } from './contactImport.model';

interface ContactRowProps {
  candidate: ImportCandidate;
  isSelected: boolean;
  onChange(contactIds: string[], isSelected: boolean): void;
}

export const ContactRow = memo(function ContactRow({
  candidate: { contactId, details, isAlreadyAdded },
  isSelected,
  onChange,
}: ContactRowProps) {
  const styles = useStyles();
  const name = formatFullName(details);
  if (isAlreadyAdded) {
    return (
      <Card accessible style={[styles.card, styles.addedCard]}>
        <Row
          leading={<IconTile icon={UserRoundCheck} tone="neutral" />}
          title={name}
          subtitle="Already added"
        />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <CheckboxRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={details.phones[0] ?? details.email ?? 'No phone or email'}
        value={isSelected}
        onChange={(value) => onChange([contactId], value)}
      />
    </Card>
  );
});

const useStyles = createStylesHook(({ colors, spacing }) => ({
  card: { marginBottom: spacing.sm },
  addedCard: { backgroundColor: colors.neutralTint },
}));
