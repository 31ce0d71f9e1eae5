import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { resolveApiUrl } from '@/api/client';
import { colors, motion, radii } from '@/theme';
import { type DrawnProduct, getProductColors } from './artwork/packageDesign';
import { ProductArtwork } from './artwork/ProductArtwork';

const PORTRAIT_ASPECT_RATIO = 0.72;

interface ProductImageProps {
  product: DrawnProduct & { imageUrl: string | null };
  /** The height, and also the width of a `tile`. */
  size: number;
  /** `wide` fills its parent's width; `plain` does too, and has no background of its own. */
  variant?: 'tile' | 'portrait' | 'wide' | 'plain';
}

/** Shows the artwork until the product's photo has loaded, so a missing or failed one needs no state. */
export function ProductImage({ product, size, variant = 'tile' }: ProductImageProps) {
  const { imageUrl } = product;
  // A URL, not a boolean, because a list reuses this component for other products.
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const hasPhoto = loadedUrl === imageUrl;

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { height: size },
        variant === 'tile' && { width: size },
        variant === 'portrait' && { width: size * PORTRAIT_ASPECT_RATIO },
        variant !== 'plain' && { backgroundColor: getProductColors(product).background },
        hasPhoto && styles.photoFrame,
      ]}
    >
      {!hasPhoto && <View style={[styles.halo, { height: size * 0.74 }]} />}
      {!hasPhoto && (
        <View testID="product-artwork">
          <ProductArtwork product={product} size={size * (variant === 'plain' ? 1 : 0.92)} />
        </View>
      )}
      {imageUrl && (
        <Image
          testID="product-photo"
          source={resolveApiUrl(imageUrl)}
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
  halo: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    opacity: 0.55,
  },
  hidden: { opacity: 0 },
});
