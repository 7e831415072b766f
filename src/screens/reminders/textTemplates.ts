/** The prefilled texts to one customer. Each name is a first name. */
import { getFollowUpStage } from '../../domain/followUps';
import type { AgendaReminder, Occasion } from '../../storage/agendaRepository';

export function buildOccasionMessage(
  occasion: Occasion,
  recipientName: string,
  senderName: string,
): string {
  return `Happy ${occasion}, ${recipientName}! Wishing you a wonderful day. – ${senderName}`;
}

/** Returns undefined for a reminder that no sale created. */
export function buildFollowUpMessage(
  reminder: AgendaReminder,
  senderName: string,
): string | undefined {
  if (!reminder.ticketId || !reminder.customer) return undefined;
  const product = reminder.productName ?? 'order';
  const question = {
    '2-day': `Have you had a chance to try your ${product}? I'm here if you have any questions.`,
    '2-week': `How are you liking your ${product}?`,
    '2-month': `Are you running low on your ${product}? I'd be glad to bring you more.`,
  }[getFollowUpStage(reminder) ?? '2-week'];
  return `${buildGreeting(reminder.customer.firstName, senderName)} ${question}`;
}

export function buildReorderMessage(
  productName: string,
  recipientName: string,
  senderName: string,
): string {
  return `${buildGreeting(recipientName, senderName)} You may be getting low on ${productName}. Shall I set one aside for you?`;
}

function buildGreeting(recipientName: string, senderName: string): string {
  return `Hi ${recipientName}, it's ${senderName}!`;
}
