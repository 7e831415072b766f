import Check from 'lucide-react-native/icons/check';
import PackageOpen from 'lucide-react-native/icons/package-open';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { QueryScreen } from '../../../components/QueryScreen';
import { IconTile, Row } from '../../../components/Row';
import { Screen, ScrollContent } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatMoney } from '../../../domain/money';
import { splitFullName } from '../../../domain/personName';
import { formatProductName } from '../../../domain/productText';
import { formatCount, joinDetails } from '../../../domain/text';
import { countItems } from '../../../domain/ticketDraft';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import type { StackScreenProps } from '../../../navigation/routes';
import { getTicketDetails } from '../../../storage/ticketRepository';
import { createStylesHook } from '../../../theme/themeContext';
import { describePayment } from '../ticket.model';

export function SaleCompleteScreen({ navigation, route }: StackScreenProps<'SaleComplete'>) {
  const styles = useStyles();
  const { ticketId } = route.params;
  return (
    <QueryScreen title="Ticket" query={useLocalQuery(getTicketDetails, ticketId)}>
      {({ ticket, paidCents }) => (
        <Screen
          footer={
            <Stack direction="row" gap="sm">
              <Button
                label="Done"
                variant="tonal"
                onPress={navigation.goBack}
                style={styles.button}
              />
              <Button
                label="Next guest"
                icon={UserRoundPlus}
                onPress={() => navigation.replace('TicketCustomer')}
                style={styles.button}
              />
            </Stack>
          }
        >
          <ScrollContent>
            <Stack gap="sm" align="center" style={styles.summary}>
              <View role="img" aria-label="Sale completed" style={styles.checkCircle}>
                <Icon glyph={Check} color="success" size={48} />
              </View>
              <Text role="heading" variant="display" numberOfLines={1} adjustsFontSizeToFit>
                {formatMoney(ticket.totalCents)}
              </Text>
              <Text color="textMuted" align="center">
                {joinDetails(
                  ticket.customerName,
                  describePayment(ticket, paidCents),
                  ticket.number,
                )}
              </Text>
            </Stack>
            {ticket.lines
              .filter((line) => line.backorderedQuantity > 0)
              .map((line) => (
                <Banner
                  key={line.id}
                  icon={PackageOpen}
                  tone="warning"
                  title={`You owe ${splitFullName(ticket.customerName).firstName} ${line.backorderedQuantity} ${formatProductName(line)}.`}
                  message="It's noted on this ticket."
                />
              ))}
            <RowGroup>
              <Row
                leading={<IconTile icon={ReceiptText} />}
                title="View ticket"
                subtitle={formatCount(countItems(ticket), 'item')}
                hasChevron
                onPress={() => navigation.navigate('TicketDetail', { ticketId })}
              />
            </RowGroup>
          </ScrollContent>
        </Screen>
      )}
    </QueryScreen>
  );
}

const useStyles = createStylesHook(({ colors, radii, spacing }) => ({
  summary: { paddingTop: 2 * spacing.xxl, paddingBottom: spacing.xl },
  checkCircle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.successTint,
  },
  button: { flex: 1 },
}));
