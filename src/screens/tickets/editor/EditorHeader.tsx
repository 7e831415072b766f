import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { BackButton } from '../../../components/Headers';
import { IconButton } from '../../../components/IconButton';
import { SearchButton } from '../../../components/SearchField';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Ticket } from '../../../domain/records';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import type { DraftTarget } from '../../../storage/draftRepository';
import { SIZES, SPACING } from '../../../theme/theme';

export function EditorHeader({ ticket, target }: { ticket: Ticket; target: DraftTarget }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const { ticketId, taxRatePpm } = target;
  return (
    <>
      <Stack direction="row" align="center">
        <BackButton isClose />
        <Touchable
          onPress={() => navigation.navigate('TicketCustomer', { ticketId, taxRatePpm })}
          style={styles.customerButton}
        >
          <Stack flex={1} gap="none">
            <Text variant="heading" numberOfLines={1}>
              {ticket.customerName}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {`${isNarrow ? '' : 'Ticket '}${ticket.number} · Change customer`}
            </Text>
          </Stack>
          {!isNarrow && <Avatar name={ticket.customerName} />}
        </Touchable>
      </Stack>
      <Stack direction="row" gap="sm" align="center">
        <SearchButton
          label="Add a product"
          onPress={() => navigation.navigate('ProductPicker', target)}
        />
        <IconButton
          icon={LayoutGrid}
          label="Browse the catalog"
          onPress={() => navigation.navigate('Catalog', { target })}
        />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  customerButton: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
