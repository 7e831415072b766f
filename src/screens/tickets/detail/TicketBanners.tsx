import Ban from 'lucide-react-native/icons/ban';
import HandCoins from 'lucide-react-native/icons/hand-coins';

import { Banner } from '../../../components/Banner';
import { toLocalDate } from '../../../domain/dates';
import type { TicketDetails } from '../../../storage/ticketRepository';
import { describeRefund, formatTicketDate } from './ticketDetail.model';

export function TicketBanners({ ticket, paidCents }: Pick<TicketDetails, 'ticket' | 'paidCents'>) {
  const refundTexts = describeRefund(ticket, paidCents);
  return (
    <>
      {ticket.voidedAt && (
        <Banner
          icon={Ban}
          title={`Voided ${formatTicketDate(toLocalDate(ticket.voidedAt))}.`}
          message="It no longer counts as a sale."
        />
      )}
      {refundTexts && <Banner icon={HandCoins} tone="warning" {...refundTexts} />}
    </>
  );
}
