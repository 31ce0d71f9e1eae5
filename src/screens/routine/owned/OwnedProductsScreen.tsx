import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useTranslation } from 'react-i18next';
import { type OwnedProduct, useOwnedProducts } from '@/api/ownedProducts';
import { useRoutine } from '@/api/routine';
import { getProductName } from '@/components/routine/describeStep';
import { getProductSteps } from '@/components/routine/InRoutineNotice';
import { Button } from '@/components/ui/Button';
import { CardsSkeleton } from '@/components/ui/CardsSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { BackHeader } from '@/components/ui/Headers';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { formatDate } from '@/formatting/dates';
import type { RootScreenProps } from '@/navigation/types';
import { ProductRow } from '../ProductRow';
import { OwnedProductRow } from './OwnedProductRow';

function ProductGroup({ title, products }: { title: string; products: OwnedProduct[] }) {
  if (products.length === 0) return null;
  return (
    <SettingsGroup title={title}>
      {products.map((product) => (
        <OwnedProductRow key={product.id} product={product} />
      ))}
    </SettingsGroup>
  );
}

export function OwnedProductsScreen({ navigation }: RootScreenProps<'OwnedProducts'>) {
  const { t } = useTranslation();
  const query = useOwnedProducts();
  const routine = useRoutine().data;
  const pausedProducts = routine?.pausedProducts ?? [];
  const isInRoutine = ({ id }: OwnedProduct) => getProductSteps(routine, id).length > 0;
  const isPaused = ({ id }: OwnedProduct) => pausedProducts.some((product) => product.id === id);

  return (
    <Screen
      header={<BackHeader title={t('routine.owned.title')} />}
      footer={
        <Button
          icon={PlusIcon}
          label={t('routine.owned.add')}
          onPress={() => navigation.navigate('AddOwnedProduct')}
        />
      }
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {({ products }) =>
          products.length + pausedProducts.length === 0 ? (
            <EmptyState
              subject="shelf"
              title={t('routine.owned.emptyTitle')}
              message={t('routine.owned.emptyMessage')}
            />
          ) : (
            <>
              <OfflineBanner />
              <ProductGroup
                title={t('routine.owned.inRoutine')}
                products={products.filter(isInRoutine)}
              />
              <ProductGroup
                title={t('routine.owned.outOfRoutine')}
                products={products.filter((product) => !isInRoutine(product) && !isPaused(product))}
              />
              {pausedProducts.length > 0 && (
                <SettingsGroup title={t('routine.owned.pausedTitle')}>
                  {pausedProducts.map((product) => (
                    <ProductRow
                      key={product.id}
                      image={product}
                      name={getProductName(t, product)}
                      note={t('routine.owned.pausedOn', {
                        date: formatDate(product.pausedOn, 'day'),
                      })}
                      onPress={() =>
                        product.ownedProduct
                          ? navigation.navigate('OwnedProduct', { id: product.id })
                          : navigation.navigate('Irritation', { productId: product.id })
                      }
                    />
                  ))}
                </SettingsGroup>
              )}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
