import { useNavigation } from '@react-navigation/native';
import type { ProductSummary } from '@/api/products';

export function useOpenProduct() {
  const navigation = useNavigation();
  return (summary: ProductSummary) =>
    navigation.navigate('ProductDetail', { productId: summary.id, summary });
}
