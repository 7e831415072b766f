import { useNavigation } from '@react-navigation/native';

import { ScrollRow } from '../../../components/Chip';
import { ProductTile } from '../../../components/ProductTile';
import { SectionTitle } from '../../../components/SectionTitle';
import { formatRelativeDate } from '../../../domain/dates';
import { formatProductName } from '../../../domain/productText';
import { capitalizeText } from '../../../domain/text';
import { useToday } from '../../../hooks/useToday';
import type { PurchasedProduct } from '../../../storage/purchaseHistoryRepository';
import { useStartTicket } from '../../tickets/useStartTicket';

interface ProductsSectionProps {
  customerId: string;
  products: PurchasedProduct[];
}

export function ProductsSection({ customerId, products }: ProductsSectionProps) {
  const navigation = useNavigation();
  const startTicket = useStartTicket();
  const today = useToday();
  if (products.length === 0) return null;

  const openProducts = () => navigation.navigate('CustomerProducts', { customerId });
  return (
    <>
      <SectionTitle title="Her products" action={{ label: 'See all', onPress: openProducts }} />
      <ScrollRow>
        {products.map((product) => {
          const dateText = formatRelativeDate(product.lastPurchaseDate, today);
          return (
            <ProductTile
              key={product.sku}
              product={product}
              caption={capitalizeText(dateText)}
              accessibilityLabel={`New ticket with ${formatProductName(product)}, last bought ${dateText}`}
              onPress={() => startTicket({ customerId, sku: product.sku })}
            />
          );
        })}
      </ScrollRow>
    </>
  );
}
