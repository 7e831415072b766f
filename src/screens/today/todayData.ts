/** Today's reads, split by the tables they depend on, so that popping a bubble repeats none. */
import { splitFullName } from '../../domain/personName';
import { listDueReminders, listOccasions } from '../../storage/agendaRepository';
import { getBalanceDueCents } from '../../storage/balanceRepository';
import type { Reader } from '../../storage/database';
import { getProfile } from '../../storage/profileRepository';
import { countTickets } from '../../storage/ticketRepository';
import { countLowStockItems, listRejectedDeliveries } from '../../storage/todayRepository';
import { WEB_ORDER_LIST } from './today.model';

export async function loadAgenda(reader: Reader, today: string) {
  return {
    firstName: splitFullName((await getProfile(reader)).displayName).firstName,
    occasions: await listOccasions(reader, today),
    reminders: await listDueReminders(reader, today),
  };
}

export async function loadBusinessSummary(reader: Reader) {
  return {
    metrics: {
      webOrderCount: await countTickets(reader, WEB_ORDER_LIST.query),
      lowStockCount: await countLowStockItems(reader),
      balanceDueCents: await getBalanceDueCents(reader),
    },
    rejectedDeliveries: await listRejectedDeliveries(reader),
  };
}
