import type { AuthenticatedApi } from './authenticatedApi';

export interface InvoiceEmailRequest {
  ticketId: string;
  /** The server sends one email for each attempt, however often it is requested. */
  attempt: number;
  /** From `Files.createUploadPart`. */
  pdf: Blob;
}

export async function postInvoiceEmail(
  api: AuthenticatedApi,
  { ticketId, attempt, pdf }: InvoiceEmailRequest,
): Promise<void> {
  const form = new FormData();
  form.append('ticketId', ticketId);
  form.append('attempt', String(attempt));
  form.append('pdf', pdf);
  await api.sendRequest((client, options) =>
    client.POST('/invoices/email', {
      ...options,
      // The generated type has no form for a file, so `body` only has its fields checked.
      body: { ticketId, attempt, pdf: '' },
      bodySerializer: () => form,
    }),
  );
}
