import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';

import { BackButton } from '../../../components/Headers';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { formatFullName } from '../../../domain/personName';
import type { Customer } from '../../../domain/records';
import { createStylesHook } from '../../../theme/themeContext';

/** Floats beside the avatar, and becomes a bar with her name when content scrolls under it. */
export function CustomerBar({ customer, isOpaque }: { customer: Customer; isOpaque: boolean }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={[styles.bar, isOpaque && styles.opaqueBar]}>
      <BackButton />
      {isOpaque && (
        <Text variant="heading" align="center" numberOfLines={1} style={styles.name}>
          {formatFullName(customer)}
        </Text>
      )}
      <IconButton
        icon={Pencil}
        label="Edit customer"
        onPress={() => navigation.navigate('CustomerForm', { customerId: customer.id })}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    // A drag that starts between the buttons must reach the scroll view.
    pointerEvents: 'box-none',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  opaqueBar: {
    backgroundColor: colors.background,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
    pointerEvents: 'auto',
  },
  name: { flex: 1 },
}));
