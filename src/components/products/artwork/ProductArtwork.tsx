import { memo, useId } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, {
  ClipPath,
  Defs,
  Ellipse,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import { packageColors } from '@/theme';
import { type DrawnProduct, getPackageDesign } from './packageDesign';
import { PackageLabel } from './PackageLabel';

const { white, shadow } = packageColors;

/** Light from the left on a round surface. */
const SHEEN_STOPS = [
  { offset: 0, color: shadow, opacity: 0.13 },
  { offset: 0.07, color: shadow, opacity: 0 },
  { offset: 0.08, color: white, opacity: 0 },
  { offset: 0.17, color: white, opacity: 0.36 },
  { offset: 0.36, color: white, opacity: 0 },
  { offset: 0.62, color: shadow, opacity: 0 },
  { offset: 0.93, color: shadow, opacity: 0.17 },
  { offset: 1, color: shadow, opacity: 0.1 },
];

/** Keeps a white part visible on a pale background. */
const OUTLINE = { stroke: shadow, strokeOpacity: 0.16, strokeWidth: 0.4 };

interface ProductArtworkProps {
  product: DrawnProduct;
  size: number;
}

/** A drawn package with the product's brand, main active and size on its label. */
export const ProductArtwork = memo(function ProductArtwork({ product, size }: ProductArtworkProps) {
  const { t } = useTranslation();
  const id = useId();
  const design = getPackageDesign(product, t('products.spf'));
  const { shape, colors } = design;
  const sheen = `url(#${id}sheen)`;

  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id={`${id}sheen`}>
          {SHEEN_STOPS.map(({ offset, color, opacity }) => (
            <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
          ))}
        </LinearGradient>
        <RadialGradient id={`${id}shadow`}>
          <Stop offset={0} stopColor={shadow} stopOpacity={0.42} />
          <Stop offset={1} stopColor={shadow} stopOpacity={0} />
        </RadialGradient>
        <ClipPath id={`${id}body`}>
          <Path d={shape.body} />
        </ClipPath>
      </Defs>
      <Ellipse cx={53} cy={93} rx={shape.footWidth * 0.62 + 9} ry={4} fill={`url(#${id}shadow)`} />
      <Path d={shape.body} fill={colors.body} {...OUTLINE} />
      {colors.band && (
        <Rect
          y={shape.label.bottom + 1}
          width={100}
          height={100}
          fill={colors.band}
          clipPath={`url(#${id}body)`}
        />
      )}
      <PackageLabel brand={product.brand} design={design} />
      <Path d={shape.body} fill={sheen} />
      <Path d={shape.closure} fill={colors.closure} {...OUTLINE} />
      <Path d={shape.closure} fill={sheen} />
      <Path d={shape.trim} fill={colors.trim} />
      <Path d={shape.trim} fill={sheen} />
    </Svg>
  );
});
