import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';

import { RowGroup } from '../../components/Card';
import { IconTile, Row } from '../../components/Row';
import { formatFullName } from '../../domain/personName';
import { useContactActions } from '../../hooks/useContactActions';
import type { Contact } from '../../storage/agendaRepository';

/** For a sheet. Each number has its own row, because a sheet cannot open a second sheet. */
export function CustomerActionRows({ customer, onClose }: { customer: Contact; onClose(): void }) {
  const navigation = useNavigation();
  const { callCustomer } = useContactActions();
  return (
    <RowGroup>
      {[...new Set(customer.phones)].map((phone) => (
        <Row
          key={phone}
          leading={<IconTile icon={Phone} />}
          title={`Call ${customer.firstName}`}
          subtitle={phone}
          onPress={() => callCustomer({ ...customer, phones: [phone] })}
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
