import { useEffect } from 'react';
import { useOwnedProducts, useSaveCustomProduct } from '@/api/ownedProducts';
import type { RootScreenProps } from '@/navigation/types';
import { CustomProductForm } from './CustomProductForm';

export function CustomProductScreen({ route, navigation }: RootScreenProps<'CustomProduct'>) {
  const { id, name } = route.params;
  const product = useOwnedProducts().data?.products.find((candidate) => candidate.id === id);
  const saveProduct = useSaveCustomProduct(id);
  const savedId = saveProduct.data?.id;

  // In an effect, so that the form's guard against leaving has been lifted.
  useEffect(() => {
    if (savedId) navigation.popTo('OwnedProduct', { id: savedId });
  }, [navigation, savedId]);

  return (
    <CustomProductForm
      product={product ?? { name }}
      request={saveProduct}
      isSaved={savedId !== undefined}
      onSubmit={saveProduct.mutate}
    />
  );
}
