import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useAdapters } from '@/adapters/adapters';
import { useIsFavorite, useSetFavorite } from '@/api/favorites';
import type { ListedProduct } from '@/api/products';
import { Touchable } from '@/components/ui/Touchable';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { showToast } from '@/store/toast';
import { colors, radii, sizes } from '@/theme';

const COMPACT_DIAMETER = 32;

interface FavoriteButtonProps {
  product: ListedProduct;
  /** Draws a smaller circle in the same touch target. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function FavoriteButton({ product, isCompact, style }: FavoriteButtonProps) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const getErrorMessage = useErrorMessage();
  const isFavorite = useIsFavorite(product.id);
  const setFavorite = useSetFavorite((error) => showToast(getErrorMessage(error)));

  return (
    <Touchable
      role="checkbox"
      aria-checked={isFavorite}
      aria-label={t('products.favorites.toggle', { name: product.name })}
      onPress={() => {
        haptics.play('selection');
        setFavorite.mutate({ product, isFavorite: !isFavorite });
      }}
      style={[styles.target, style]}
    >
      <View style={[styles.target, styles.circle, isCompact && styles.compactCircle]}>
        <HeartIcon
          size={isCompact ? 18 : 20}
          weight={isFavorite ? 'fill' : 'regular'}
          color={isFavorite ? colors.danger : colors.text}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  compactCircle: { width: COMPACT_DIAMETER, height: COMPACT_DIAMETER, borderWidth: 0 },
});
