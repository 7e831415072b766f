import { useNavigation } from '@react-navigation/native';
import Truck from 'lucide-react-native/icons/truck';

import { IconTile, Row } from '../../components/Row';
import type { StackRoutes } from '../../navigation/routes';

export function SendForDeliveryRow(params: StackRoutes['DeliveryOrder']) {
  const navigation = useNavigation();
  return (
    <Row
      leading={<IconTile icon={Truck} />}
      title="Send to company for delivery"
      subtitle="The company ships it to her"
      hasChevron
      onPress={() => navigation.navigate('DeliveryOrder', params)}
    />
  );
}
