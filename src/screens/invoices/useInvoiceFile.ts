import { useSnackbar } from '../../components/SnackbarProvider';
import { useServices } from '../../hooks/appContext';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import type { Invoice } from '../../storage/invoiceRepository';
import { createInvoicePdf, PDF_FAILURE_MESSAGE } from './invoicePdf';

const NO_APP_MESSAGES = {
  shareFile: "This phone can't share files. Email the invoice instead.",
  openFile: 'This phone has no app that opens a PDF. You can still share or email it.',
};

/** Returns an action that prints the invoice and hands the PDF to another app. */
export function useInvoiceFile(
  invoice: Invoice,
  operation: keyof typeof NO_APP_MESSAGES,
): [runAction: () => Promise<void>, isRunning: boolean] {
  const { files, printing } = useServices();
  const showSnackbar = useSnackbar();
  return useExclusiveAction(async () => {
    try {
      const hasApp = await files[operation](await createInvoicePdf(printing, invoice));
      if (!hasApp) showSnackbar(NO_APP_MESSAGES[operation]);
    } catch {
      showSnackbar(PDF_FAILURE_MESSAGE);
    }
  });
}
