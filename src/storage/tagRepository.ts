import { and, count, eq, sql } from 'drizzle-orm';

import { deriveId } from '../domain/identifiers';
import { MAX_TAG_LENGTH } from '../domain/limits.generated';
import type { Tag } from '../domain/records';
import { RuleError } from '../domain/ruleError';
import { cleanTagName, deriveTagId } from '../domain/tagName';
import type { Reader, Transaction } from './database';
import { saveRecords, updateRecord } from './localWrites';
import { getRecords } from './recordStore';
import { customerTags, tags } from './schema/customers';

export type TagLabel = Pick<Tag, 'id' | 'name'>;

export interface TagSummary extends TagLabel {
  customerCount: number;
}

export interface TagAssignment {
  customerId: string;
  tagName: string;
}

const isActiveLink = and(eq(customerTags.tagId, tags.id), eq(customerTags.isActive, true));
const lowerCaseName = sql`lower(${tags.name})`;

/** Lists every tag by name, including the tags that no customer has now. */
export function listTags({ db }: Reader): Promise<TagSummary[]> {
  return db
    .select({ id: tags.id, name: tags.name, customerCount: count(customerTags.customerId) })
    .from(tags)
    .leftJoin(customerTags, isActiveLink)
    .groupBy(tags.id)
    .orderBy(lowerCaseName);
}

export function listCustomerTags({ db }: Reader, customerId: string): Promise<TagLabel[]> {
  return db
    .select({ id: tags.id, name: tags.name })
    .from(customerTags)
    .innerJoin(tags, isActiveLink)
    .where(eq(customerTags.customerId, customerId))
    .orderBy(lowerCaseName);
}

/** Creates the missing tags and links. An existing tag keeps its spelling. */
export async function addCustomerTags(
  transaction: Transaction,
  assignments: readonly TagAssignment[],
): Promise<void> {
  const newTagsById = new Map<string, TagLabel>();
  const linksById = new Map<string, { customerId: string; tagId: string }>();
  for (const { customerId, tagName } of assignments) {
    const name = cleanTagName(tagName);
    if (name.length === 0 || name.length > MAX_TAG_LENGTH)
      throw new RuleError(`A tag has 1 to ${MAX_TAG_LENGTH} characters.`);
    const tagId = deriveTagId(name);
    if (!newTagsById.has(tagId)) newTagsById.set(tagId, { id: tagId, name });
    linksById.set(deriveLinkId(customerId, tagId), { customerId, tagId });
  }
  const storedTags = await getRecords(transaction, 'tag', [...newTagsById.keys()]);
  for (const { id } of storedTags) newTagsById.delete(id);
  await saveRecords(transaction, 'tag', [...newTagsById.values()]);
  await saveRecords(
    transaction,
    'customerTag',
    [...linksById].map(([id, link]) => ({ id, ...link, isActive: true })),
  );
}

export function removeCustomerTag(
  transaction: Transaction,
  { customerId, tagId }: { customerId: string; tagId: string },
): Promise<void> {
  const linkId = deriveLinkId(customerId, tagId);
  return updateRecord(transaction, 'customerTag', linkId, { isActive: false });
}

function deriveLinkId(customerId: string, tagId: string): string {
  return deriveId('customerTag', customerId, tagId);
}
