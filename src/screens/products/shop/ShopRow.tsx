import { ArrowRightIcon } from 'phosphor-react-native/src/icons/ArrowRight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, PixelRatio, StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Heading, Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/theme';

/** Cards widen with the text size up to here, so that one still fits a small phone. */
const MAX_WIDTH_SCALE = 1.5;

/** Leaves the edge of the next card in view. */
const WIDE_ITEM_INSET = 32;
const INITIAL_ITEM_COUNT = 3;

interface ShopRowProps<Item> {
  overline?: string;
  title: string;
  items: Item[];
  /** `wide` is nearly the screen's width. */
  itemWidth: number | 'wide';
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  onShowAll?: () => void;
}

/** A titled row that scrolls sideways into the screen's gutters. Renders nothing without items. */
export function ShopRow<Item>(props: ShopRowProps<Item>) {
  const { overline, title, items, itemWidth, getKey, renderItem, onShowAll } = props;
  const { t } = useTranslation();
  const contentWidth = useWindowDimensions().width - 2 * sizes.gutter;
  if (items.length === 0) return null;
  const scale = Math.min(Math.max(PixelRatio.getFontScale(), 1), MAX_WIDTH_SCALE);
  const wideWidth = contentWidth - (items.length > 1 ? WIDE_ITEM_INSET : 0);
  const width = itemWidth === 'wide' ? wideWidth : itemWidth * scale;

  return (
    <View style={styles.row}>
      <Row gap="md">
        <Column isFlexible gap="xs">
          {overline && (
            <Text variant="label" color="accent">
              {overline}
            </Text>
          )}
          <Heading variant="section">{title}</Heading>
        </Column>
        {onShowAll && (
          <IconButton
            icon={ArrowRightIcon}
            accessibilityLabel={t('products.shop.showAll', { title: title.replaceAll('*', '') })}
            onPress={onShowAll}
          />
        )}
      </Row>
      <FlatList
        horizontal
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => <View style={{ width, flexGrow: 1 }}>{renderItem(item)}</View>}
        initialNumToRender={INITIAL_ITEM_COUNT}
        snapToInterval={width + spacing.md}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm },
  list: { marginHorizontal: -sizes.gutter, marginBottom: -spacing.lg, flexGrow: 0 },
  // The bottom padding is room for the cards' shadows.
  content: {
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
    gap: spacing.md,
  },
});
