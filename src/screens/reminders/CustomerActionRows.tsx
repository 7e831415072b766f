import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';

import { RowGroup } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { IconTile, Row } from '../../components/Row';
import type { ComposeResult } from '../../device/links';
import { formatFullName } from '../../domain/personName';
import { useContactActions } from '../../hooks/useContactActions';
import type { Contact } from '../../storage/agendaRepository';

interface CustomerActionRowsProps {
  customer: Contact;
  /** The prefilled body of a text. */
  message?: string;
  onComposed?(result: ComposeResult): void;
  onClose(): void;
}

/** For a sheet. Each number has its own row, because a sheet cannot open a second sheet. */
export function CustomerActionRows({
  customer,
  message,
  onComposed,
  onClose,
}: CustomerActionRowsProps) {
  const navigation = useNavigation();
  const { callCustomer, textCustomer } = useContactActions();
  return (
    <RowGroup>
      {[...new Set(customer.phones)].map((phone) => (
        <Row
          key={phone}
          leading={<IconTile icon={Phone} />}
          title={`Call ${customer.firstName}`}
          subtitle={phone}
          onPress={() => callCustomer({ ...customer, phones: [phone] })}
          control={
            !customer.isSmsOptedOut && (
              <IconButton
                icon={MessageCircle}
                label={`Text ${phone}`}
                variant="tonal"
                onPress={() => textCustomer({ ...customer, phones: [phone] }, message, onComposed)}
              />
            )
          }
        />
      ))}
      <Row
        leading={<IconTile icon={UserRound} />}
        title={formatFullName(customer)}
        subtitle="Notes and orders"
        hasChevron
        onPress={() => {
          onClose();
          navigation.navigate('CustomerDetail', { customerId: customer.id });
        }}
      />
    </RowGroup>
  );
}
