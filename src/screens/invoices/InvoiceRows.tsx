import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';

import { Badge } from '../../components/Badge';
import { IconTile, Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Invoice } from '../../storage/invoiceRepository';
import { EmailAddressSheet } from './EmailAddressSheet';
import { EMAIL_FAILURE_ADVICE, getEmailBadge } from './emailStatus.model';
import { useInvoiceEmail } from './useInvoiceEmail';

export function EmailInvoiceRow({ invoice }: { invoice: Invoice }) {
  const { startEmail, isUploading, addressSheetProps } = useInvoiceEmail(invoice);
  const { ticket, customer } = invoice;
  const badge = getEmailBadge(ticket, isUploading);
  return (
    <>
      <Row
        leading={<IconTile icon={Mail} />}
        title="Email invoice"
        subtitle={
          customer ? (customer.email ?? 'Add her email address') : 'This customer was deleted'
        }
        hasChevron
        onPress={startEmail}
      >
        {badge && (
          <Stack direction="row">
            <Badge {...badge} />
          </Stack>
        )}
        {ticket.invoiceEmailStatus === 'failed' && !isUploading && (
          <Text variant="caption" color="error">
            {EMAIL_FAILURE_ADVICE}
          </Text>
        )}
      </Row>
      {addressSheetProps && <EmailAddressSheet {...addressSheetProps} />}
    </>
  );
}

export function PreviewInvoiceRow({
  ticketId,
  title = 'Preview or share',
}: {
  ticketId: string;
  title?: string;
}) {
  const navigation = useNavigation();
  return (
    <Row
      leading={<IconTile icon={FileText} />}
      title={title}
      subtitle="PDF, works without signal"
      hasChevron
      onPress={() => navigation.navigate('Invoice', { ticketId })}
    />
  );
}
