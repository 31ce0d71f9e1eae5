import { useTranslation } from 'react-i18next';
import { useFavorites } from '@/api/favorites';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { BackHeader } from '@/components/ui/Headers';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import type { RootScreenProps } from '@/navigation/types';
import { ProductGrid } from './cards/ProductGrid';

export function FavoritesScreen({ navigation }: RootScreenProps<'Favorites'>) {
  const { t } = useTranslation();
  const query = useFavorites();
  return (
    <Screen header={<BackHeader title={t('products.favorites.title')} />} isScrollable={false}>
      <ProductGrid
        query={query}
        header={query.data && <OfflineBanner />}
        emptyState={
          <EmptyState
            subject="favorites"
            title={t('products.favorites.emptyTitle')}
            message={t('products.favorites.hint')}
          >
            <Button label={t('products.filters.showResults')} onPress={navigation.goBack} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
