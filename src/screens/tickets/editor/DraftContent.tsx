import { useState } from 'react';

import { RowGroup } from '../../../components/Card';
import { SectionTitle } from '../../../components/SectionTitle';
import { formatMoney } from '../../../domain/money';
import type { TicketLine } from '../../../domain/records';
import { formatCount } from '../../../domain/text';
import { countItems } from '../../../domain/ticketDraft';
import type { TicketDetails } from '../../../storage/ticketRepository';
import { SendForDeliveryRow } from '../../delivery/SendForDeliveryRow';
import { PreviewInvoiceRow } from '../../invoices/InvoiceRows';
import { type AmountName, AmountRow, TotalsCard } from '../TotalsCard';
import { AmountSheet } from './AmountSheet';
import { DeleteDraftButton } from './DeleteDraftButton';
import { LineRow } from './LineRow';
import { LineSheet } from './LineSheet';
import type { EditDraft } from './useDraftEditor';

interface DraftContentProps {
  details: TicketDetails;
  isReadOnly: boolean;
  editDraft: EditDraft;
}

/** The lines and amounts of a draft that has at least one line. */
export function DraftContent({ details, isReadOnly, editDraft }: DraftContentProps) {
  const { ticket, productsBySku, paidCents } = details;
  const [openLine, setOpenLine] = useState<TicketLine | null>(null);
  const [openAmountName, setOpenAmountName] = useState<AmountName | null>(null);
  return (
    <>
      <SectionTitle title={formatCount(countItems(ticket), 'item')} />
      <RowGroup>
        {ticket.lines.map((line) => (
          <LineRow
            key={line.id}
            line={line}
            product={productsBySku[line.sku]}
            isReadOnly={isReadOnly}
            editDraft={editDraft}
            onOpen={setOpenLine}
          />
        ))}
      </RowGroup>
      <TotalsCard ticket={ticket} onEdit={isReadOnly ? undefined : setOpenAmountName}>
        {paidCents > 0 && (
          <>
            <AmountRow label="Total" amount={formatMoney(ticket.totalCents)} isEmphasized />
            <AmountRow label="Paid" amount={formatMoney(paidCents)} />
          </>
        )}
      </TotalsCard>
      <RowGroup>
        <PreviewInvoiceRow ticketId={ticket.id} title="Draft invoice" />
        <SendForDeliveryRow
          ticketId={ticket.id}
          payment={{ paymentMethod: ticket.paymentMethod, paymentNote: ticket.paymentNote }}
        />
      </RowGroup>
      <DeleteDraftButton ticket={ticket} paidCents={paidCents} />
      {openLine && (
        <LineSheet line={openLine} editDraft={editDraft} onClose={() => setOpenLine(null)} />
      )}
      {openAmountName && (
        <AmountSheet
          amountName={openAmountName}
          ticket={ticket}
          editDraft={editDraft}
          onClose={() => setOpenAmountName(null)}
        />
      )}
    </>
  );
}
