import { useCallback, useState } from 'react';

import { Chip, ScrollRow } from '../../components/Chip';
import { StackHeader } from '../../components/Headers';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Stack } from '../../components/Stack';
import { formatCount } from '../../domain/text';
import { useLocalQuery, usePagedQuery } from '../../hooks/useLocalQuery';
import type { StackScreenProps } from '../../navigation/routes';
import { listCategories } from '../../storage/catalogRepository';
import { PRODUCT_SEARCH_PLACEHOLDER } from '../inventory/inventory.model';
import { listGridRows } from './catalog.model';
import { EmptyCatalogView } from './EmptyCatalogView';
import { FamilyCard } from './FamilyCard';

export function CatalogScreen({ navigation, route }: StackScreenProps<'Catalog'>) {
  const target = route.params?.target;
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<string | null>(null);
  const rows = usePagedQuery(listGridRows, { searchText, category });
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
        source={rows}
        getKey={([[firstProduct]]) => firstProduct.sku}
        renderItem={(row) => (
          <Stack direction="row" gap="sm">
            {row.map((family, columnIndex) => (
              <Stack key={columnIndex} flex={1}>
                {family && <FamilyCard family={family} onOpen={openProduct} />}
              </Stack>
            ))}
          </Stack>
        )}
        onClearFilters={searchText || category ? clearFilters : undefined}
        emptyView={<EmptyCatalogView />}
      />
    </Screen>
  );
}
