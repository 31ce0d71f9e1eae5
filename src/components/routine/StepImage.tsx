import { DropIcon } from 'phosphor-react-native/src/icons/Drop';
import { ProductImage } from '@/components/products/ProductImage';
import { IconTile } from '@/components/ui/IconTile';
import type { StepProduct } from './describeStep';

interface StepImageProps {
  step: Pick<StepProduct, 'category' | 'product'> & { ownedProduct: object | null };
  size: number;
}

/** The step's product, a blank package for a custom one, or a neutral tile for an empty step. */
export function StepImage({ step: { category, product, ownedProduct }, size }: StepImageProps) {
  if (!product && !ownedProduct) return <IconTile icon={DropIcon} tone="neutral" size={size} />;
  return <ProductImage product={product ?? { brand: '', category, imageUrl: null }} size={size} />;
}
