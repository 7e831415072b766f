/** Today's reads, split by the tables they depend on, so that popping a bubble repeats none. */
import {
  type AgendaReminder,
  countDueReminders,
  type CustomerOccasion,
  listDueReminders,
  listOccasions,
} from '../../storage/agendaRepository';
import { getBalanceDueCents } from '../../storage/balanceRepository';
import type { Reader } from '../../storage/database';
import { countTickets } from '../../storage/ticketRepository';
import {
  countLowStockItems,
  listRejectedDeliveries,
  type RejectedDelivery,
} from '../../storage/todayRepository';
import { getConsultantFirstName } from '../reminders/consultantName';
import { WEB_ORDER_LIST } from './today.model';

export interface Agenda {
  /** The consultant's first name. */
  firstName: string;
  occasions: CustomerOccasion[];
  reminders: AgendaReminder[];
  /** Exceeds the length of `reminders` when that list is truncated. */
  dueReminderCount: number;
}

interface BusinessSummary {
  metrics: { webOrderCount: number; lowStockCount: number; balanceDueCents: number };
  rejectedDeliveries: RejectedDelivery[];
}

export async function loadAgenda(reader: Reader, today: string): Promise<Agenda> {
  return {
    firstName: await getConsultantFirstName(reader),
    occasions: await listOccasions(reader, today),
    reminders: await listDueReminders(reader, today),
    dueReminderCount: await countDueReminders(reader, today),
  };
}

export async function loadBusinessSummary(reader: Reader): Promise<BusinessSummary> {
  return {
    metrics: {
      webOrderCount: await countTickets(reader, WEB_ORDER_LIST.query),
      lowStockCount: await countLowStockItems(reader),
      balanceDueCents: await getBalanceDueCents(reader),
    },
    rejectedDeliveries: await listRejectedDeliveries(reader),
  };
}
