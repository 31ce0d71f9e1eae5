import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import type { RoutineStep } from '@/api/routine';
import { IconTile } from './IconTile';
import { ProductImage } from './ProductImage';

/** The step's product, or a neutral tile for a step without one. */
export function StepImage({ step, size }: { step: Pick<RoutineStep, 'product'>; size: number }) {
  if (!step.product) return <IconTile icon={DropIcon} tone="neutral" size={size} />;
  return <ProductImage product={step.product} size={size} />;
}
