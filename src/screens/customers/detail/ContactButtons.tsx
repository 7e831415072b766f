import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatAddressLines } from '../../../domain/address';
import type { Customer } from '../../../domain/records';
import { useContactActions } from '../../../hooks/useContactActions';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { createStylesHook } from '../../../theme/themeContext';

/** Call, Text, Email and Directions. Each is hidden when its field is missing. */
export function ContactButtons({ customer }: { customer: Customer }) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const actions = useContactActions();
  const hasPhone = customer.phones.length > 0;
  const hasEmail = customer.email !== null;
  const hasAddress = formatAddressLines(customer.address).length > 0;
  const buttons = [
    { label: 'Call', icon: Phone, isVisible: hasPhone, openApp: actions.callCustomer },
    { label: 'Text', icon: MessageCircle, isVisible: hasPhone, openApp: actions.textCustomer },
    { label: 'Email', icon: Mail, isVisible: hasEmail, openApp: actions.emailCustomer },
    {
      label: 'Directions',
      icon: Navigation,
      isVisible: hasAddress,
      openApp: actions.openDirections,
    },
  ].filter(({ isVisible }) => isVisible);
  if (buttons.length === 0) return null;

  return (
    <>
      <Stack direction="row" gap="sm">
        {buttons.map(({ label, icon, openApp }) => (
          <Card key={label} style={isNarrow ? styles.narrowCard : styles.card}>
            <Touchable onPress={() => openApp(customer)} style={styles.button}>
              <Icon glyph={icon} color="primary" />
              <Text variant="captionStrong" color="primary" numberOfLines={1} adjustsFontSizeToFit>
                {label}
              </Text>
            </Touchable>
          </Card>
        ))}
      </Stack>
      {actions.phoneSheet}
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  // "Directions" needs more than a quarter of a narrow screen.
  narrowCard: { flexGrow: 1, flexShrink: 1, minWidth: '20%' },
  card: { flex: 1 },
  button: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm + 2,
  },
}));
