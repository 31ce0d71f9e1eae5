import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import type { RoutineStep } from '@/api/routine';
import { PORTRAIT_ASPECT_RATIO, ProductImage } from '@/components/products/ProductImage';
import { IconTile } from '@/components/ui/IconTile';

interface StepImageProps {
  step: Pick<RoutineStep, 'product'>;
  size: number;
  variant?: 'tile' | 'portrait';
}

/** The step's product, or a neutral tile of the same width for a step without one. */
export function StepImage({ step, size, variant }: StepImageProps) {
  if (step.product) return <ProductImage product={step.product} size={size} variant={variant} />;
  const width = variant === 'portrait' ? size * PORTRAIT_ASPECT_RATIO : size;
  return <IconTile icon={DropIcon} tone="neutral" size={width} />;
}
