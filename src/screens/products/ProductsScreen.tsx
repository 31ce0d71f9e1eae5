import { TabHeader } from '@/components/Headers';
import { Screen } from '@/components/Screen';

export function ProductsScreen() {
  return <Screen header={<TabHeader overline="Viço" title="Products" />}>{null}</Screen>;
}
