import { FlashList } from '@shopify/flash-list';
import { JarIcon } from 'phosphor-react-native/src/icons/Jar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAdapters } from '@/adapters/adapters';
import { useRoutine } from '@/api/routine';
import { useSwapProduct } from '@/api/routineEdits';
import { type AlternativeSort, useAlternatives } from '@/api/routineSuggestions';
import { getProductId, getProductName } from '@/components/routine/describeStep';
import { getProductSteps } from '@/components/routine/InRoutineNotice';
import { Button } from '@/components/ui/Button';
import { CardsSkeleton } from '@/components/ui/CardsSkeleton';
import { Chip, ChipScroller } from '@/components/ui/Chip';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { BackHeader } from '@/components/ui/Headers';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen, useScreenContentStyle } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { ShowMoreButton } from '@/components/ui/ShowMoreButton';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getAllSteps } from '@/domain/schedule';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { RootScreenProps } from '@/navigation/types';
import { showToast } from '@/store/toast';
import { spacing } from '@/theme';
import { AlternativeRow } from './AlternativeRow';

const SORTS: AlternativeSort[] = ['relevance', 'price_asc', 'monthly_cost_asc'];

export function SwapProductScreen({ route, navigation }: RootScreenProps<'SwapProduct'>) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const contentStyle = useScreenContentStyle();
  const { period, category } = route.params;
  const routine = useRoutine().data;
  const step =
    routine &&
    getAllSteps(routine).find((other) => other.period === period && other.category === category);
  const currentId = step ? getProductId(step) : undefined;
  const [sort, setSort] = useState<AlternativeSort>('relevance');
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim()) || undefined;
  const results = useAlternatives(route.params, { sort, query });
  const swapProduct = useSwapProduct();

  function finishSwap() {
    haptics.play('selection');
    showToast(t('routine.swap.done'));
    navigation.goBack();
  }

  function chooseProduct(productId: string) {
    if (!swapProduct.isPending)
      swapProduct.mutate({ period, category, productId }, { onSuccess: finishSwap });
  }

  const header = (
    <>
      <BackHeader title={t('routine.swap.title')} />
      <SearchField
        label={t('routine.swap.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <ErrorNotice error={swapProduct.error} />
    </>
  );
  const listHeader = (
    <Column gap="md" style={styles.listHeader}>
      <ChipScroller>
        {SORTS.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={t(`routine.swap.sort.${value}`)}
            isSelected={value === sort}
            onPress={() => setSort(value)}
          />
        ))}
      </ChipScroller>
      <Column>
        {step && currentId && (
          <Text variant="smallStrong">
            {t('routine.swap.current', { product: getProductName(t, step) })}
          </Text>
        )}
        {Boolean(results.data?.totalCount) && (
          <Text variant="small" color="textSecondary">
            {t('routine.swap.count', { count: results.data?.totalCount })}
          </Text>
        )}
      </Column>
      <Button
        variant="secondary"
        isCompact
        icon={JarIcon}
        label={t('routine.swap.useOwn')}
        onPress={() => navigation.replace('OwnedProducts')}
      />
    </Column>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <FlashList
        data={results.data?.alternatives}
        keyExtractor={({ product }) => product.id}
        renderItem={({ item }) => (
          <AlternativeRow
            alternative={item}
            isShared={currentId !== undefined && getProductSteps(routine, currentId).length > 1}
            hasCurrentPrice={Boolean(step?.product && !step.ownedProduct)}
            isSaving={swapProduct.isPending && swapProduct.variables?.productId === item.product.id}
            onPress={() => chooseProduct(item.product.id)}
          />
        )}
        // The default would scroll to a product that is also in the next sort order.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => results.hasNextPage && results.fetchNextPage({ cancelRefetch: false })}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <QueryView isCompact query={results} skeleton={<CardsSkeleton />}>
            {() => (
              <Notice
                title={t('routine.swap.emptyTitle')}
                message={t(query ? 'routine.swap.noMatchMessage' : 'routine.swap.emptyMessage')}
              />
            )}
          </QueryView>
        }
        ListFooterComponent={<ShowMoreButton query={results} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { paddingBottom: spacing.md } });
