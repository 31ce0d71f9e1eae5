import { TabHeader } from '@/components/Headers';
import { Screen } from '@/components/Screen';

export function HomeScreen() {
  return <Screen header={<TabHeader overline="Viço" title="Home" />}>{null}</Screen>;
}
