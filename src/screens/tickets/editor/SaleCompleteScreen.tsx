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
import { formatProductName } from '../../../domain/productText';
import { formatCount, joinDetails } from '../../../domain/text';
import { calculateBalanceDueCents } from '../../../domain/ticketBalance';
import { countItems } from '../../../domain/ticketDraft';
import { useGoBack } from '../../../hooks/useGoBack';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import type { StackScreenProps } from '../../../navigation/routes';
import { listTicketFollowUps } from '../../../storage/followUpRepository';
import { getTicketDetails } from '../../../storage/ticketRepository';
import { createStylesHook } from '../../../theme/themeContext';
import { FollowUpsRow } from '../../reminders/FollowUpsRow';
import { EmailInvoiceRow, PreviewInvoiceRow } from '../../invoices/InvoiceRows';
import { describePayment, getCustomerFirstName } from '../ticket.model';
import { useStartTicket } from '../useStartTicket';

export function SaleCompleteScreen({ navigation, route }: StackScreenProps<'SaleComplete'>) {
  const styles = useStyles();
  const { ticketId } = route.params;
  const { data: followUps = [] } = useLocalQuery(listTicketFollowUps, ticketId);
  const goBack = useGoBack();
  const startTicket = useStartTicket('replace');
  const isNarrow = useIsNarrow();
  return (
    <QueryScreen title="Ticket" query={useLocalQuery(getTicketDetails, ticketId)}>
      {({ ticket, payments, paidCents }) => (
        <Screen
          footer={
            <Stack direction="row" gap="sm">
              <Button
                label="Done"
                variant="tonal"
                onPress={goBack}
                style={isNarrow ? styles.narrowButton : styles.button}
              />
              <Button
                label="Next guest"
                icon={UserRoundPlus}
                onPress={() =>
                  startTicket({
                    taxRatePpm: ticket.source === 'app' ? ticket.taxRatePpm : undefined,
                  })
                }
                style={styles.button}
              />
            </Stack>
          }
        >
          <ScrollContent>
            <Stack
              gap="sm"
              align="center"
              style={[styles.summary, isNarrow && styles.narrowSummary]}
            >
              <View role="img" aria-label="Sale completed" style={styles.checkCircle}>
                <Icon glyph={Check} color="success" size={48} />
              </View>
              <Text role="heading" variant="display" numberOfLines={1} adjustsFontSizeToFit>
                {formatMoney(ticket.totalCents)}
              </Text>
              <Text color="textMuted" align="center">
                {joinDetails(
                  ticket.customerName,
                  describePayment(calculateBalanceDueCents(ticket, paidCents), payments.at(-1)),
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
                  title={`You owe ${getCustomerFirstName(ticket)} ${line.backorderedQuantity} ${formatProductName(line)}.`}
                  message="It's on your To order list."
                />
              ))}
            <RowGroup>
              <EmailInvoiceRow ticketId={ticketId} />
              <PreviewInvoiceRow ticketId={ticketId} />
              {followUps.length > 0 && <FollowUpsRow followUps={followUps} />}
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
  narrowSummary: { paddingTop: spacing.xl, paddingBottom: spacing.md },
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
  narrowButton: { paddingHorizontal: spacing.xl },
}));
