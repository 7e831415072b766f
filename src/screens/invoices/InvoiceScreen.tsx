import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Share from 'lucide-react-native/icons/share';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { StackHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useServices } from '../../hooks/appContext';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import type { StackScreenProps } from '../../navigation/routes';
import { getInvoice, type Invoice } from '../../storage/invoiceRepository';
import { createStylesHook } from '../../theme/themeContext';
import { EmailAddressSheet } from './EmailAddressSheet';
import { EMAIL_FAILURE_ADVICE, getEmailBadge } from './emailStatus.model';
import { getBuyerName, isSellerAddressMissing } from './invoice.model';
import { renderInvoiceHtml } from './invoiceHtml';
import { useInvoiceEmail } from './useInvoiceEmail';
import { useInvoiceFile } from './useInvoiceFile';

export function InvoiceScreen({ route }: StackScreenProps<'Invoice'>) {
  return (
    <QueryScreen title="Invoice" query={useLocalQuery(getInvoice, route.params.ticketId)}>
      {(invoice) => <InvoicePreview invoice={invoice} />}
    </QueryScreen>
  );
}

function InvoicePreview({ invoice }: { invoice: Invoice }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { DocumentView } = useServices();
  const { startEmail, isUploading, addressSheetProps } = useInvoiceEmail(invoice);
  const [sharePdf, isSharing] = useInvoiceFile(invoice, 'shareFile');
  const [openPdf, isOpening] = useInvoiceFile(invoice, 'openFile');
  const emailBadge = getEmailBadge(invoice.ticket, isUploading);
  const hasEmailFailed = invoice.ticket.invoiceEmailStatus === 'failed' && !isUploading;

  return (
    <Screen
      header={
        <>
          <StackHeader title={`Invoice ${invoice.ticket.number}`} subtitle={getBuyerName(invoice)}>
            <IconButton icon={FileText} label="Open PDF" isDisabled={isOpening} onPress={openPdf} />
          </StackHeader>
          {isSellerAddressMissing(invoice) && (
            <Banner
              icon={MapPin}
              tone="warning"
              message="Add your address. She needs it if she cancels."
            >
              <Button
                label="Add"
                accessibilityLabel="Add your address"
                variant="text"
                isCompact
                onPress={() => navigation.navigate('ProfileForm')}
              />
            </Banner>
          )}
          {emailBadge && (
            <Banner
              icon={Mail}
              tone={emailBadge.tone}
              title={`${emailBadge.label}:`}
              message={
                hasEmailFailed ? EMAIL_FAILURE_ADVICE : (invoice.customer?.email ?? 'by email')
              }
            />
          )}
        </>
      }
      footer={
        <Stack direction="row" gap="sm">
          <Button
            label="Share"
            icon={Share}
            variant="tonal"
            isLoading={isSharing}
            onPress={sharePdf}
            style={styles.button}
          />
          <Button
            label="Email"
            icon={Mail}
            isLoading={isUploading}
            onPress={startEmail}
            style={styles.button}
          />
        </Stack>
      }
    >
      <Card style={styles.paper}>
        <DocumentView label="Invoice preview" html={renderInvoiceHtml(invoice)} />
      </Card>
      {addressSheetProps && <EmailAddressSheet {...addressSheetProps} />}
    </Screen>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  paper: {
    flex: 1,
    marginHorizontal: spacing.gutter,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
  },
  button: { flex: 1 },
}));
