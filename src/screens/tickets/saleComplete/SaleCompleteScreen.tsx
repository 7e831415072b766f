import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import PackageOpen from 'lucide-react-native/icons/package-open';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { View } from 'react-native';

import { Banner } from '../../../components/Banner';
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
import { useIsShort } from '../../../hooks/useIsShort';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import type { StackScreenProps } from '../../../navigation/routes';
import { createStylesHook } from '../../../theme/themeContext';
import { EmailInvoiceRow, PreviewInvoiceRow } from '../../invoices/InvoiceRows';
import { FollowUpsRow } from '../../reminders/FollowUpsRow';
import { describePayment, getCustomerFirstName } from '../ticket.model';
import { NextSaleBar } from './NextSaleBar';
import { type CompletedSale, loadCompletedSale } from './saleComplete.model';

export function SaleCompleteScreen({ route }: StackScreenProps<'SaleComplete'>) {
  return (
    <QueryScreen title="Ticket" query={useLocalQuery(loadCompletedSale, route.params.ticketId)}>
      {(sale) => <SaleSummary {...sale} />}
    </QueryScreen>
  );
}

function SaleSummary({ details, followUps, nextWebOrder }: CompletedSale) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isShort = useIsShort();
  const { ticket, payments, paidCents } = details;
  const ticketId = ticket.id;
  return (
    <Screen footer={<NextSaleBar ticket={ticket} nextWebOrder={nextWebOrder} />}>
      <ScrollContent>
        <Stack gap="sm" align="center" style={[styles.summary, isShort && styles.shortSummary]}>
          <View
            role="img"
            aria-label="Sale completed"
            style={[styles.checkCircle, isShort && styles.shortCheckCircle]}
          >
            <Icon glyph={Check} color="success" size={isShort ? 32 : 48} />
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
          <EmailInvoiceRow invoice={details} />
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
  );
}

const useStyles = createStylesHook(({ colors, radii, spacing }) => ({
  summary: { paddingTop: 2 * spacing.xxl, paddingBottom: spacing.xl },
  shortSummary: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
  checkCircle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.successTint,
  },
  shortCheckCircle: { width: 56, height: 56, marginBottom: 0 },
}));
