import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { OwnedProduct } from '@/api/ownedProducts';
import { formatGroup } from '@/components/products/formatGroup';
import { ProductRow } from '../ProductRow';

export function OwnedProductRow({ product }: { product: OwnedProduct }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [conflict] = product.conflicts;
  const usualNote = product.hasFullIngredientList
    ? product.product?.brand
    : t('routine.owned.check.unknownTitle');
  return (
    <ProductRow
      image={{ ...product, ownedProduct: product }}
      name={product.name}
      note={
        conflict
          ? t('routine.owned.check.contains', { group: formatGroup(t, conflict.group) })
          : usualNote
      }
      noteColor={conflict ? 'warning' : 'textSecondary'}
      onPress={() => navigation.navigate('OwnedProduct', { id: product.id })}
    />
  );
}
