import { desc, inArray } from 'drizzle-orm';

import { type CustomerSummary, customerSummaryFields, lastOrderDate } from './customerRepository';
import type { Reader } from './database';
import { customers } from './schema/customers';
import { matchSearchText } from './sqlHelpers';

/** The latest buyers come first, then the newest customers who have not ordered. */
export function listRecentCustomers(
  { db }: Reader,
  { searchText, limit }: { searchText: string; limit: number },
): Promise<CustomerSummary[]> {
  const recentFirst = [desc(lastOrderDate), desc(customers.createdAt), customers.id];
  // Selecting the IDs first computes the summary fields for one page instead of every customer.
  const pageIds = db
    .select({ id: customers.id })
    .from(customers)
    .where(matchSearchText(customers.searchKey, searchText))
    .orderBy(...recentFirst)
    .limit(limit);
  return db
    .select(customerSummaryFields)
    .from(customers)
    .where(inArray(customers.id, pageIds))
    .orderBy(...recentFirst);
}
