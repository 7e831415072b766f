import { formatAddressLines } from '../../domain/address';
import { html, type Markup } from '../../domain/html';
import { formatMoney } from '../../domain/money';
import type { Ticket, TicketLine } from '../../domain/records';
import { formatInteger, joinDetails } from '../../domain/text';
import { calculatePaidCents } from '../../domain/ticketBalance';
import type { Invoice } from '../../storage/invoiceRepository';
import {
  type AmountLine,
  type CancellationNotice,
  formatInvoiceDate,
  getBalanceLine,
  getBuyerName,
  getCancellationNotice,
  listChargeLines,
  listPaymentLines,
} from './invoice.model';
import { createInvoiceStyles } from './invoiceStyles';

const STATUS_MARKS = {
  draft: { label: 'Draft', remark: 'This sale is not final. Products and amounts may change.' },
  voided: { label: 'Voided', remark: 'This sale was voided. Nothing is owed for it.' },
  completed: null,
};

/** Returns the document that both the preview and the PDF show. */
export function renderInvoiceHtml(invoice: Invoice): string {
  const { ticket, customer, seller } = invoice;
  const title = `Invoice ${ticket.number}`;
  const mark = STATUS_MARKS[ticket.status];
  const isPaid = !mark && calculatePaidCents(invoice.payments) >= ticket.totalCents;
  const notice = getCancellationNotice(invoice);
  const sellerDetails = [...formatAddressLines(seller.address), seller.phone, seller.email];
  const buyerDetails = customer
    ? [...formatAddressLines(customer.address), customer.phones[0], customer.email]
    : [];
  const styles = createInvoiceStyles(joinDetails(title, mark?.label));
  // prettier-ignore
  const styleElement = html`<style>${styles}</style>`;

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        ${mark && html`<div class="watermark" aria-hidden="true">${mark.label}</div>`}
        <header>
          <div class="title">
            <h1>Invoice</h1>
            ${mark && html`<span class="status ${ticket.status}">${mark.label}</span>`}
            ${isPaid && html`<span class="status paid">Paid</span>`}
          </div>
          <div class="reference">
            <p class="name">No. ${ticket.number}</p>
            <p class="muted">${formatInvoiceDate(ticket.saleDate)}</p>
          </div>
        </header>
        ${mark && html`<p class="remark">${mark.remark}</p>`}
        <div class="parties">
          ${renderParty('From', seller.displayName, sellerDetails)}
          ${renderParty('Sold to', getBuyerName(invoice), buyerDetails)}
        </div>
        ${renderLines(ticket)} ${renderTotals(invoice)}
        ${notice && renderNotice(notice, seller.displayName)}
      </body>
    </html>`.text;
}

function renderParty(
  heading: string,
  name: string,
  details: (string | null | undefined)[],
): Markup {
  return html`<section>
    <h2>${heading}</h2>
    <p class="name">${name}</p>
    ${details.map((detail) => detail && html`<p class="muted">${detail}</p>`)}
  </section>`;
}

function renderLines(ticket: Ticket): Markup {
  return html`<table class="lines">
    <thead>
      <tr>
        <th>Product</th>
        <th class="number wide-only">Item no.</th>
        <th class="number wide-only">Qty</th>
        <th class="number wide-only">Price</th>
        <th class="number">Amount</th>
      </tr>
    </thead>
    <tbody>
      ${ticket.lines.map(renderLine)}
    </tbody>
  </table>`;
}

function renderLine(line: TicketLine): Markup {
  const quantity = formatInteger(line.quantity);
  const price = formatMoney(line.unitPriceCents);
  const backorderText =
    line.backorderedQuantity > 0 && `(${formatInteger(line.backorderedQuantity)} to follow)`;
  const details = [line.shade, backorderText].filter(Boolean).join(' ');
  return html`<tr>
    <td>
      <b>${line.name}</b> ${details && html`<span class="muted">${details}</span>`}
      <span class="muted narrow-only">${quantity} × ${price}</span>
    </td>
    <td class="number wide-only muted">${line.sku}</td>
    <td class="number wide-only">${quantity}</td>
    <td class="number wide-only">${price}</td>
    <td class="number">${formatMoney(line.quantity * line.unitPriceCents)}</td>
  </tr>`;
}

function renderTotals(invoice: Invoice): Markup {
  const totalLine = { label: 'Total', amount: formatMoney(invoice.ticket.totalCents) };
  return html`<div class="totals">
    <table>
      ${listChargeLines(invoice.ticket).map((line) => renderAmountLine(line))}
      ${renderAmountLine(totalLine, 'total')}
      ${listPaymentLines(invoice).map((line) => renderAmountLine(line))}
    </table>
    <table class="balance">
      ${renderAmountLine(getBalanceLine(invoice))}
    </table>
  </div>`;
}

function renderAmountLine({ label, amount }: AmountLine, className = ''): Markup {
  return html`<tr class="${className}">
    <th scope="row">${label}</th>
    <td>${amount}</td>
  </tr>`;
}

function renderNotice(
  { deadline, sellerAddress, termsParagraphs }: CancellationNotice,
  sellerName: string,
): Markup {
  return html`<section class="notice">
      <h2>Your right to cancel</h2>
      <p>
        You may cancel this purchase at any time until midnight of the third business day after the
        sale, which is ${deadline}. To cancel, mail or deliver a signed and dated note to
        ${sellerName}, ${sellerAddress}.
      </p>
    </section>
    ${
      termsParagraphs.length > 0 &&
      html`<section class="terms">
        <h2>Terms</h2>
        ${termsParagraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
      </section>`
    }`;
}
