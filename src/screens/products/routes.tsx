import { RootStack } from '@/navigation/RootStack';
import { ProductDetailScreen } from './ProductDetailScreen';

export type ProductsRoutes = { ProductDetail: { productId: string } };

export const productsScreens = (
  <RootStack.Screen name="ProductDetail" component={ProductDetailScreen} />
);
