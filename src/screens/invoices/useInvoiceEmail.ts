import { useState } from 'react';

import { postInvoiceEmail } from '../../api/invoiceApi';
import { type Confirmation, useConfirmation } from '../../components/ConfirmationProvider';
import { useSnackbar } from '../../components/SnackbarProvider';
import { RuleError } from '../../domain/ruleError';
import { useAccount, useServices } from '../../hooks/appContext';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { useTicketRequest } from '../../hooks/useTicketRequest';
import { updateCustomer } from '../../storage/customerRepository';
import { getInvoice, type Invoice } from '../../storage/invoiceRepository';
import type { EmailAddressSheetProps } from './EmailAddressSheet';
import { isSellerAddressMissing } from './invoice.model';
import { createInvoicePdf } from './invoicePdf';

interface InvoiceEmail {
  /** Asks for the customer's address first when she has none or the last email failed. */
  startEmail(): void;
  isUploading: boolean;
  /** Set while the address is being asked for. */
  addressSheetProps: EmailAddressSheetProps | null;
}

export function useInvoiceEmail(invoice: Invoice): InvoiceEmail {
  const { ticket, customer } = invoice;
  const { api, database } = useAccount();
  const { files, printing } = useServices();
  const confirmAction = useConfirmation();
  const showSnackbar = useSnackbar();
  const writeLocally = useLocalWrite();
  const runRequest = useTicketRequest(ticket);
  const [isAskingForAddress, setIsAskingForAddress] = useState(false);

  const [uploadInvoice, isUploading] = useExclusiveAction(() =>
    runRequest(async () => {
      // The sync before this request can bring in a payment or an edit from another device.
      const syncedInvoice = await database.read((reader) => getInvoice(reader, ticket.id));
      if (!syncedInvoice) throw new RuleError('This ticket was deleted on another device.');
      const pdf = await files.createUploadPart(await createInvoicePdf(printing, syncedInvoice));
      // The count that she saw, so that a retry after a lost reply repeats the same attempt.
      const attempt = ticket.invoiceEmailAttemptCount + 1;
      await postInvoiceEmail(api, { ticketId: ticket.id, attempt, pdf });
    }),
  );

  async function confirmAndUpload(): Promise<void> {
    const confirmation = getEmailConfirmation(invoice);
    if (!confirmation || (await confirmAction(confirmation))) await uploadInvoice();
  }

  async function saveAddress(email: string): Promise<boolean> {
    const { isSaved } = await writeLocally((transaction) =>
      updateCustomer(transaction, { customerId: ticket.customerId, changes: { email } }),
    );
    if (isSaved) void confirmAndUpload();
    return isSaved;
  }

  return {
    startEmail() {
      if (isUploading) return;
      if (!customer) showSnackbar('This customer was deleted. You can still share the PDF.');
      else if (customer.email && ticket.invoiceEmailStatus !== 'failed') void confirmAndUpload();
      else setIsAskingForAddress(true);
    },
    isUploading,
    addressSheetProps:
      isAskingForAddress && customer
        ? {
            firstName: customer.firstName,
            failedEmail: customer.email,
            onSave: saveAddress,
            onClose: () => setIsAskingForAddress(false),
          }
        : null,
  };
}

function getEmailConfirmation(invoice: Invoice): Confirmation | null {
  const status = invoice.ticket.invoiceEmailStatus;
  if (status === 'sent' || status === 'sending') {
    return {
      title: 'Email this invoice again?',
      message: `It ${status === 'sent' ? 'was already sent' : 'is already on its way'}. She will get a second copy, with today's balance.`,
      confirmLabel: 'Send again',
    };
  }
  if (!isSellerAddressMissing(invoice)) return null;
  return {
    title: 'Send without your address?',
    message:
      'The invoice tells her where to write if she cancels. Add your address to your profile, in More.',
    confirmLabel: 'Send without it',
  };
}
