import { RootStack } from '@/navigation/RootStack';

export type ProductsRoutes = { ProductDetail: { productId: string } };

export const productsScreens = (
  <>
    <RootStack.Screen name="ProductDetail">{() => null}</RootStack.Screen>
  </>
);
