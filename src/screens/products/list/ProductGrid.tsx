import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type { ProductSummary, useProducts } from '@/api/products';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { QueryView } from '@/components/ui/QueryView';
import { useScreenContentStyle } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { sizes, spacing } from '@/theme';
import { ProductCard } from './ProductCard';

const CELL_PADDING = spacing.md / 2;
const SKELETON_CARD_HEIGHT = 256;

/** Above this text size, the long words of product names no longer fit half the screen. */
const TWO_COLUMN_MAX_FONT_SCALE = 1.3;

interface ProductGridProps {
  query: ReturnType<typeof useProducts>;
  /** Identifies the search. A change resets the scroll offset. */
  searchKey: string;
  header: ReactElement;
  emptyState: ReactElement;
}

function SkeletonRow() {
  return (
    <Row gap="md">
      <Column isFlexible>
        <SkeletonBlock height={SKELETON_CARD_HEIGHT} />
      </Column>
      <Column isFlexible>
        <SkeletonBlock height={SKELETON_CARD_HEIGHT} />
      </Column>
    </Row>
  );
}

function renderProduct({ item }: { item: ProductSummary }) {
  return (
    <View style={styles.cell}>
      <ProductCard product={item} />
    </View>
  );
}

function NextPageStatus({ query }: Pick<ProductGridProps, 'query'>) {
  const { t } = useTranslation();
  if (query.isFetchNextPageError && !query.isFetching) {
    return (
      <Column gap="sm">
        <ErrorNotice error={query.error} />
        <Button
          variant="secondary"
          isCompact
          label={t('common.retry')}
          onPress={query.fetchNextPage}
        />
      </Column>
    );
  }
  if (!query.hasNextPage) return null;
  return (
    <Skeleton>
      <SkeletonRow />
    </Skeleton>
  );
}

export function ProductGrid({ query, searchKey, header, emptyState }: ProductGridProps) {
  const listRef = useRef<FlashListRef<ProductSummary>>(null);
  const contentStyle = useScreenContentStyle();
  const refreshProps = usePullToRefresh(query.refetch, { isFresh: !query.isStale });

  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [searchKey]);

  const loadNextPage = () => {
    const isReady = query.hasNextPage && !query.isPlaceholderData && !query.isFetchingNextPage;
    if (isReady) void query.fetchNextPage();
  };

  return (
    <FlashList
      ref={listRef}
      data={query.data?.products}
      renderItem={renderProduct}
      keyExtractor={(product) => product.id}
      numColumns={PixelRatio.getFontScale() > TWO_COLUMN_MAX_FONT_SCALE ? 1 : 2}
      // The default would scroll to a product that is also in the results of the next search.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1.5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{
        ...contentStyle,
        paddingTop: 0,
        paddingHorizontal: sizes.gutter - CELL_PADDING,
      }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <View style={[styles.cell, !query.isPending && styles.emptyState]}>
          <QueryView
            isCompact
            query={query}
            skeleton={
              <Skeleton>
                <SkeletonRow />
                <SkeletonRow />
              </Skeleton>
            }
          >
            {() => emptyState}
          </QueryView>
        </View>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      ListFooterComponentStyle={styles.footer}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: CELL_PADDING },
  header: { paddingHorizontal: CELL_PADDING, paddingBottom: CELL_PADDING },
  emptyState: { paddingTop: spacing.xl },
  footer: { padding: CELL_PADDING },
});
