import { memo } from 'react';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { formatFullName } from '../../domain/personName';
import type { CustomerSummary } from '../../storage/customerRepository';
import { describeLastOrder } from './customerList.model';

const MAX_BADGE_COUNT = 2;
const MAX_BADGE_WIDTH = 88;

interface CustomerSummaryRowProps {
  customer: CustomerSummary;
  today: string;
  onPress(customerId: string): void;
}

export const CustomerSummaryRow = memo(function CustomerSummaryRow({
  customer,
  today,
  onPress,
}: CustomerSummaryRowProps) {
  const name = formatFullName(customer);
  return (
    <Card>
      <Row
        leading={<Avatar name={name} />}
        title={name}
        subtitle={describeLastOrder(customer.lastOrderDate, today)}
        trailing={customer.tagNames.length > 0 && <TagBadges tagNames={customer.tagNames} />}
        onPress={() => onPress(customer.id)}
      />
    </Card>
  );
});

function TagBadges({ tagNames }: { tagNames: string[] }) {
  const labels =
    tagNames.length > MAX_BADGE_COUNT
      ? [...tagNames.slice(0, 1), `+${tagNames.length - 1} more`]
      : tagNames;
  return (
    <Stack gap="xs" align="flex-end">
      {labels.map((label) => (
        <Stack key={label} direction="row" style={{ maxWidth: MAX_BADGE_WIDTH }}>
          <Badge label={label} />
        </Stack>
      ))}
    </Stack>
  );
}
