import type { NamedFile } from '../../device/files';
import type { Printing } from '../../device/printing';
import { RuleError } from '../../domain/ruleError';
import type { Invoice } from '../../storage/invoiceRepository';
import { renderInvoiceHtml } from './invoiceHtml';

export const PDF_FAILURE_MESSAGE =
  'The PDF could not be made. Check that your phone has free space, and try again.';

export async function createInvoicePdf(printing: Printing, invoice: Invoice): Promise<NamedFile> {
  try {
    const content = await printing.createPdf(renderInvoiceHtml(invoice));
    return { name: `Invoice-${invoice.ticket.number}.pdf`, mimeType: 'application/pdf', content };
  } catch (cause) {
    throw new RuleError(PDF_FAILURE_MESSAGE, { cause });
  }
}
