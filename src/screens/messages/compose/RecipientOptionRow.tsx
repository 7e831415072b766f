import { memo } from 'react';

import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { formatFullName } from '../../../domain/personName';
import type { RecipientOption } from '../../../storage/messageRecipientRepository';
import { type Channel, describeErrorCode } from '../message.model';

function describeContact(option: RecipientOption, channel: Channel): string {
  if (channel === 'sms' && option.isSmsOptedOut) return describeErrorCode('sms_opted_out', channel);
  const address = channel === 'email' ? option.email : option.phones[0];
  return address ?? describeErrorCode('no_address', channel);
}

interface RecipientOptionRowProps {
  option: RecipientOption;
  channel: Channel;
  onToggle(customerId: string): void;
}

export const RecipientOptionRow = memo(function RecipientOptionRow({
  option,
  channel,
  onToggle,
}: RecipientOptionRowProps) {
  const name = formatFullName(option);
  return (
    <Card>
      <CheckboxRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={describeContact(option, channel)}
        value={option.isSelected}
        onChange={() => onToggle(option.id)}
      />
    </Card>
  );
});
