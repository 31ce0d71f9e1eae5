import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { colors, getPackagePalette, motion, radii } from '@/theme';
import { ProductArtwork } from './ProductArtwork';

export const PORTRAIT_ASPECT_RATIO = 0.72;

interface ProductImageProps {
  product: Pick<Schemas['ProductSummary'], 'brand' | 'category' | 'imageUrl'>;
  /** The height, and also the width of a `tile`. */
  size: number;
  /** `wide` fills its parent's width; `plain` does too, and has no background of its own. */
  variant?: 'tile' | 'portrait' | 'wide' | 'plain';
}

/** Shows the artwork until the product's photo has loaded, so a missing or failed one needs no state. */
export function ProductImage({ product, size, variant = 'tile' }: ProductImageProps) {
  const { brand, category, imageUrl } = product;
  // A URL, not a boolean, because a list reuses this component for other products.
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const palette = getPackagePalette(brand);
  const hasPhoto = loadedUrl === imageUrl;

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { height: size },
        variant === 'tile' && { width: size },
        variant === 'portrait' && { width: size * PORTRAIT_ASPECT_RATIO },
        hasPhoto && styles.photoFrame,
      ]}
    >
      {!hasPhoto && variant !== 'plain' && (
        <LinearGradient
          colors={[colors.card, palette.background]}
          start={{ x: 0, y: 0 }}
          end={{ x: 0.4, y: 0.6 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!hasPhoto && (
        <View testID="product-artwork">
          <ProductArtwork category={category} palette={palette} size={size * 0.92} />
        </View>
      )}
      {imageUrl && (
        <Image
          testID="product-photo"
          source={imageUrl}
          recyclingKey={imageUrl}
          contentFit="contain"
          transition={motion.durationMs.fast}
          onLoad={() => setLoadedUrl(imageUrl)}
          style={[StyleSheet.absoluteFill, !hasPhoto && styles.hidden]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radii.tile,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  photoFrame: { backgroundColor: colors.card },
  hidden: { opacity: 0 },
});
