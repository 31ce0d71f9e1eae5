import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type { ListedProduct } from '@/api/products';
import { QueryView } from '@/components/ui/QueryView';
import { useScreenContentStyle } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { sizes, spacing } from '@/theme';
import { ProductCard } from './ProductCard';

const CELL_PADDING = spacing.md / 2;
const SKELETON_CARD_HEIGHT = 312;

/** Above this text size, the long words of product names no longer fit half the screen. */
const TWO_COLUMN_MAX_FONT_SCALE = 1.3;

interface ProductGridProps extends Pick<FlashListProps<ListedProduct>, 'onEndReached'> {
  query: {
    data: { products: ListedProduct[] } | undefined;
    error: unknown;
    refetch: () => Promise<unknown>;
  };
  header?: ReactElement;
  footer?: ReactElement;
  emptyState: ReactElement;
}

export function SkeletonCardPair() {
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

function renderProduct({ item }: { item: ListedProduct }) {
  return (
    <View style={styles.cell}>
      <ProductCard product={item} />
    </View>
  );
}

export function ProductGrid({ query, header, footer, emptyState, onEndReached }: ProductGridProps) {
  const contentStyle = useScreenContentStyle();
  const refreshProps = usePullToRefresh(query.refetch);
  const isLoading = !query.data && !query.error;
  const skeleton = (
    <Skeleton>
      <SkeletonCardPair />
      <SkeletonCardPair />
    </Skeleton>
  );

  return (
    <FlashList
      data={query.data?.products}
      renderItem={renderProduct}
      keyExtractor={(product) => product.id}
      numColumns={PixelRatio.getFontScale() > TWO_COLUMN_MAX_FONT_SCALE ? 1 : 2}
      // The default would scroll to a product that is also in the results of the next search.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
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
        <View style={[styles.cell, !isLoading && styles.emptyState]}>
          <QueryView isCompact query={query} skeleton={skeleton}>
            {() => emptyState}
          </QueryView>
        </View>
      }
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: CELL_PADDING },
  header: { paddingHorizontal: CELL_PADDING },
  emptyState: { paddingTop: spacing.xl },
  footer: { padding: CELL_PADDING },
});
