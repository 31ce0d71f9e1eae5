import type { ProductSummary } from '@/api/products';
import { RootStack } from '@/navigation/RootStack';
import { FavoritesScreen } from './FavoritesScreen';
import { ProductDetailScreen } from './ProductDetailScreen';

export type ProductsRoutes = {
  /** `summary` is shown until the product has loaded. */
  ProductDetail: { productId: string; summary?: ProductSummary };
  Favorites: undefined;
};

export const productsScreens = (
  <>
    <RootStack.Screen name="ProductDetail" component={ProductDetailScreen} />
    <RootStack.Screen name="Favorites" component={FavoritesScreen} />
  </>
);
