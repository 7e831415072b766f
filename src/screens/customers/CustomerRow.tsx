import { memo } from 'react';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { formatFullName } from '../../domain/personName';
import type { CustomerSummary } from '../../storage/customerRepository';
import { describeLastOrder } from './customerList.model';

interface CustomerRowProps {
  customer: CustomerSummary;
  today: string;
  onPress(customerId: string): void;
}

export const CustomerRow = memo(function CustomerRow({
  customer,
  today,
  onPress,
}: CustomerRowProps) {
  const name = formatFullName(customer);
  return (
    <Card>
      <Row
        leading={<Avatar name={name} />}
        title={name}
        subtitle={describeLastOrder(customer.lastOrderDate, today)}
        onPress={() => onPress(customer.id)}
      />
    </Card>
  );
});
