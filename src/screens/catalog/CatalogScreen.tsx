import { useCallback, useState } from 'react';

import { Chip, ScrollRow } from '../../components/Chip';
import { StackHeader } from '../../components/Headers';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { formatCount } from '../../domain/text';
import { useLocalQuery, usePagedQuery } from '../../hooks/useLocalQuery';
import type { StackScreenProps } from '../../navigation/routes';
import { listCategories, listProductFamilies } from '../../storage/catalogRepository';
import { PRODUCT_SEARCH_PLACEHOLDER } from '../inventory/inventory.model';
import { EmptyCatalogView } from './EmptyCatalogView';
import { FamilyCard } from './FamilyCard';

export function CatalogScreen({ navigation, route }: StackScreenProps<'Catalog'>) {
  const target = route.params?.target;
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<string | null>(null);
  const families = usePagedQuery(listProductFamilies, { searchText, category });
  const { data: categories } = useLocalQuery(listCategories);
  const productCount = categories?.reduce((sum, entry) => sum + entry.productCount, 0);

  const openProduct = useCallback(
    (sku: string) => navigation.navigate('ProductDetail', { sku, target }),
    [navigation, target],
  );

  function clearFilters(): void {
    setSearchText('');
    setCategory(null);
  }

  return (
    <Screen
      header={
        <>
          <StackHeader
            title="Catalog"
            subtitle={productCount === undefined ? undefined : formatCount(productCount, 'product')}
          />
          <SearchField
            placeholder={PRODUCT_SEARCH_PLACEHOLDER}
            searchText={searchText}
            onSearch={setSearchText}
          />
          <ScrollRow>
            <Chip label="All" isSelected={category === null} onPress={() => setCategory(null)} />
            {categories?.map(({ name }) => (
              <Chip
                key={name}
                label={name}
                isSelected={name === category}
                onPress={() => setCategory(name)}
              />
            ))}
          </ScrollRow>
          <OfflineBanner />
        </>
      }
    >
      <QueryList
        source={families}
        columnCount={2}
        getKey={([product]) => JSON.stringify([product.category, product.name])}
        renderItem={(family) => <FamilyCard family={family} onOpen={openProduct} />}
        onClearFilters={searchText || category ? clearFilters : undefined}
        emptyView={<EmptyCatalogView />}
      />
    </Screen>
  );
}
