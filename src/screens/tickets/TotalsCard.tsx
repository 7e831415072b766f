import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { FieldError } from '../../components/form/Field';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatMoney } from '../../domain/money';
import type { Ticket } from '../../domain/records';
import { getDiscountError } from '../../domain/ticketDraft';
import { createStylesHook } from '../../theme/themeContext';
import { formatDiscountLabel, formatTaxLabel } from './ticket.model';

export type ChargeName = 'discount' | 'tax' | 'shipping';

interface TotalsCardProps {
  ticket: Ticket;
  /** Makes the discount, tax and shipping rows buttons, which show even at zero. */
  onEdit?(chargeName: ChargeName): void;
  /** More `AmountRow`s. */
  children?: ReactNode;
}

export function TotalsCard({ ticket, onEdit, children }: TotalsCardProps) {
  const styles = useStyles();
  const { discountCents, shippingCents } = ticket;
  const discountError = getDiscountError(ticket);
  const bindEdit = (chargeName: ChargeName) => onEdit && (() => onEdit(chargeName));
  return (
    <Card style={styles.card}>
      <View style={onEdit && styles.subtotalAboveButtons}>
        <AmountRow label="Subtotal" amount={formatMoney(ticket.subtotalCents)} />
      </View>
      {(onEdit || discountCents > 0) && (
        <AmountRow
          label={formatDiscountLabel(ticket)}
          amount={`${discountCents > 0 ? '−' : ''}${formatMoney(discountCents)}`}
          onPress={bindEdit('discount')}
        />
      )}
      {discountError && <FieldError message={discountError} />}
      <AmountRow
        label={formatTaxLabel(ticket)}
        amount={formatMoney(ticket.taxCents)}
        onPress={bindEdit('tax')}
      />
      {(onEdit || shippingCents > 0) && (
        <AmountRow
          label="Shipping"
          amount={formatMoney(shippingCents)}
          onPress={bindEdit('shipping')}
        />
      )}
      {children}
    </Card>
  );
}

interface AmountRowProps {
  label: string;
  amount: string;
  isEmphasized?: boolean;
  onPress?(): void;
}

export function AmountRow({ label, amount, isEmphasized, onPress }: AmountRowProps) {
  const styles = useStyles();
  const passiveColor = isEmphasized ? 'text' : 'textMuted';
  const content = (
    <>
      <Text variant={isEmphasized ? 'label' : 'body'} color={onPress ? 'primary' : passiveColor}>
        {label}
      </Text>
      {onPress && <Icon glyph={ChevronRight} color="primary" size={16} />}
      <Text variant={isEmphasized ? 'amount' : 'bodyAmount'} align="right" style={styles.amount}>
        {amount}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable
      aria-label={`${label}: ${amount}`}
      onPress={onPress}
      style={[styles.row, styles.pressableRow]}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = createStylesHook(({ sizes, spacing }) => ({
  card: { paddingHorizontal: spacing.md + 2, paddingVertical: spacing.sm },
  row: { minHeight: spacing.xxl, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  pressableRow: { minHeight: sizes.touchTarget },
  subtotalAboveButtons: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  amount: { flexGrow: 1 },
}));
