import { z } from 'zod/v3';

import { createOptionalTextField } from '../../../domain/formFields';
import {
  MAX_SIX_THINGS_ITEM_COUNT,
  MAX_SIX_THINGS_ITEM_LENGTH,
} from '../../../domain/limits.generated';
import type { SixThingsList } from '../../../domain/records';

const ORDINALS = ['second', 'third', 'fourth', 'fifth', 'sixth', 'seventh', 'eighth', 'ninth'];

export const sixThingsFormSchema = z.object({
  texts: z
    .array(createOptionalTextField(MAX_SIX_THINGS_ITEM_LENGTH))
    .refine((texts) => texts.some(Boolean), { message: 'Add at least one thing', path: [0] }),
});

export function toSixThingsFormInput(list?: SixThingsList): z.input<typeof sixThingsFormSchema> {
  return {
    texts: Array.from(
      { length: MAX_SIX_THINGS_ITEM_COUNT },
      (_, index) => list?.items[index]?.text ?? '',
    ),
  };
}

/** Two offline devices can each start a list; the older unfinished one comes first. */
export function getCurrentList(lists: readonly SixThingsList[]): SixThingsList | undefined {
  return lists.find(({ completedAt }) => !completedAt) ?? lists.at(-1);
}

export function listItemTexts(lists: readonly SixThingsList[], isDone: boolean): string[] {
  return lists.flatMap(({ items }) =>
    items.filter((item) => item.isDone === isDone).map(({ text }) => text),
  );
}

/** Shortens `text` to the limit of an item without splitting a surrogate pair. */
export function truncateItemText(text: string): string {
  if (text.length <= MAX_SIX_THINGS_ITEM_LENGTH) return text;
  return `${text.slice(0, MAX_SIX_THINGS_ITEM_LENGTH - 1).replace(/[\s\ud800-\udbff]+$/, '')}…`;
}

export function describeCompletion(completedCount: number, firstName: string): string {
  if (completedCount <= 1) return `You finished today's list, ${firstName}.`;
  const ordinal = ORDINALS[completedCount - 2];
  return ordinal
    ? `That's your ${ordinal} list today, ${firstName}.`
    : `That's ${completedCount} lists today, ${firstName}.`;
}
