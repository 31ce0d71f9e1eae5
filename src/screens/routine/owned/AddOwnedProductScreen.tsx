import { PencilSimpleLineIcon } from 'phosphor-react-native/src/icons/PencilSimpleLine';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnCatalogProduct } from '@/api/ownedProducts';
import { useProducts } from '@/api/products';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { BackHeader } from '@/components/ui/Headers';
import { InlineQueryView } from '@/components/ui/InlineQueryView';
import { ListCard, ListRow } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { ShowMoreButton } from '@/components/ui/ShowMoreButton';
import { Text } from '@/components/ui/Text';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { RootScreenProps } from '@/navigation/types';
import { ProductRow } from '../ProductRow';

const SKELETON_HEIGHT = 240;

export function AddOwnedProductScreen({ navigation }: RootScreenProps<'AddOwnedProduct'>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const results = useProducts({ query }, { isEnabled: query !== '' });
  const ownProduct = useOwnCatalogProduct();

  function addProduct(id: string) {
    if (ownProduct.isPending) return;
    ownProduct.mutate(id, { onSuccess: () => navigation.replace('OwnedProduct', { id }) });
  }

  const header = (
    <>
      <BackHeader title={t('routine.owned.add')} />
      <SearchField
        label={t('routine.owned.search.label')}
        value={searchText}
        onChangeText={setSearchText}
        autoFocus
      />
      <ErrorNotice error={ownProduct.error} />
    </>
  );
  const renderHint = (hint: string) => (
    <Text variant="small" color="textSecondary" isCentered>
      {hint}
    </Text>
  );
  return (
    <Screen header={header}>
      <ListCard>
        <ListRow
          icon={PencilSimpleLineIcon}
          title={t('routine.owned.search.describe')}
          description={query ? undefined : t('routine.owned.search.describeHint')}
          onPress={() => navigation.replace('CustomProduct', { name: searchText.trim() })}
        />
      </ListCard>
      {query === '' ? (
        renderHint(t('routine.owned.search.hint'))
      ) : (
        <InlineQueryView query={results} skeletonHeight={SKELETON_HEIGHT}>
          {({ products }) =>
            products.length === 0 ? (
              renderHint(t('routine.owned.search.noMatch'))
            ) : (
              <>
                <ListCard>
                  {products.map((product) => (
                    <ProductRow
                      key={product.id}
                      image={{ category: product.category, product, ownedProduct: null }}
                      name={product.name}
                      note={[product.brand, product.size].filter(Boolean).join(' · ')}
                      onPress={() => addProduct(product.id)}
                    />
                  ))}
                </ListCard>
                <ShowMoreButton query={results} />
              </>
            )
          }
        </InlineQueryView>
      )}
    </Screen>
  );
}
