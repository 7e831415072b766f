import { memo, useState } from 'react';

import { RowGroup } from '../../../components/Card';
import { SectionTitle } from '../../../components/SectionTitle';
import { formatMoney } from '../../../domain/money';
import type { TicketLine } from '../../../domain/records';
import { formatCount } from '../../../domain/text';
import { countItems } from '../../../domain/ticketDraft';
import type { TicketDetails } from '../../../storage/ticketRepository';
import { SendForDeliveryRow } from '../../delivery/SendForDeliveryRow';
import { PreviewInvoiceRow } from '../../invoices/InvoiceRows';
import { AmountRow, type ChargeName, TotalsCard } from '../TotalsCard';
import { ChargeSheet } from './ChargeSheet';
import { DeleteDraftButton } from './DeleteDraftButton';
import { DraftLineRow } from './DraftLineRow';
import { LineSheet } from './LineSheet';
import type { EditDraft } from './useDraftEditor';

interface DraftContentProps {
  details: TicketDetails;
  isReadOnly: boolean;
  editDraft: EditDraft;
}

/** The lines and amounts of a draft that has at least one line. */
export const DraftContent = memo(function DraftContent({
  details,
  isReadOnly,
  editDraft,
}: DraftContentProps) {
  const { ticket, productsBySku, paidCents } = details;
  const [openLine, setOpenLine] = useState<TicketLine | null>(null);
  const [openChargeName, setOpenChargeName] = useState<ChargeName | null>(null);
  return (
    <>
      <SectionTitle title={formatCount(countItems(ticket), 'item')} />
      <RowGroup>
        {ticket.lines.map((line) => (
          <DraftLineRow
            key={line.id}
            line={line}
            product={productsBySku[line.sku]}
            isReadOnly={isReadOnly}
            editDraft={editDraft}
            onOpen={setOpenLine}
          />
        ))}
      </RowGroup>
      <TotalsCard ticket={ticket} onEdit={isReadOnly ? undefined : setOpenChargeName}>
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
      {openChargeName && (
        <ChargeSheet
          chargeName={openChargeName}
          ticket={ticket}
          editDraft={editDraft}
          onClose={() => setOpenChargeName(null)}
        />
      )}
    </>
  );
});
