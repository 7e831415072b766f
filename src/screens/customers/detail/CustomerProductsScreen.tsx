import Plus from 'lucide-react-native/icons/plus';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { StackHeader } from '../../../components/Headers';
import { Icon } from '../../../components/Icon';
import { MessageView } from '../../../components/MessageView';
import { ProductImage } from '../../../components/ProductImage';
import { QueryList } from '../../../components/QueryList';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { formatRelativeDate } from '../../../domain/dates';
import { getVariantLabel } from '../../../domain/productText';
import { usePagedQuery } from '../../../hooks/useLocalQuery';
import { useToday } from '../../../hooks/useToday';
import type { StackScreenProps } from '../../../navigation/routes';
import { listPurchaseHistory } from '../../../storage/purchaseHistoryRepository';
import { useStartTicket } from '../../tickets/useStartTicket';

export function CustomerProductsScreen({ route }: StackScreenProps<'CustomerProducts'>) {
  const { customerId } = route.params;
  const today = useToday();
  const startTicket = useStartTicket();
  const products = usePagedQuery(listPurchaseHistory, { customerId });
  return (
    <Screen header={<StackHeader title="Her products" subtitle="Tap one to start a ticket" />}>
      <QueryList
        source={products}
        getKey={({ sku }) => sku}
        renderItem={(product) => (
          <Card>
            <Row
              leading={<ProductImage product={product} />}
              title={product.name}
              subtitle={getVariantLabel(product)}
              trailing={<Icon glyph={Plus} color="primary" />}
              accessibilityHint="Starts a ticket with this product"
              onPress={() => startTicket({ customerId, sku: product.sku })}
            >
              <Text variant="caption" color="textMuted">
                {`Last bought ${formatRelativeDate(product.lastPurchaseDate, today)}`}
              </Text>
            </Row>
          </Card>
        )}
        emptyView={
          <MessageView
            icon={ShoppingBag}
            title="No products yet"
            message="What she buys appears here, with her shades."
          >
            <Button label="New ticket" icon={Plus} onPress={() => startTicket({ customerId })} />
          </MessageView>
        }
      />
    </Screen>
  );
}
