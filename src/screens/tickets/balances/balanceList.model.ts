import { formatRelativeDate } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import { formatCount, joinDetails } from '../../../domain/text';
import type { CustomerBalance } from '../../../storage/balanceRepository';

type Balance = Pick<CustomerBalance, 'balanceDueCents' | 'ticketCount' | 'oldestSaleDate'>;

export function describeBalance({ ticketCount, oldestSaleDate }: Balance, today: string): string {
  return joinDetails(
    `Since ${formatRelativeDate(oldestSaleDate, today)}`,
    ticketCount > 1 && formatCount(ticketCount, 'ticket'),
  );
}

export function buildBalanceReminder(
  { balanceDueCents, ticketCount, oldestSaleDate }: Balance,
  { firstName, today }: { firstName: string; today: string },
): string {
  const orderText =
    ticketCount > 1
      ? `your ${ticketCount} orders`
      : `your order from ${formatRelativeDate(oldestSaleDate, today)}`;
  return `Hi ${firstName}, a friendly reminder that the balance on ${orderText} is ${formatMoney(balanceDueCents)}. Thank you!`;
}
