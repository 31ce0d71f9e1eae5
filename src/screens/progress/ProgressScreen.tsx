import { TabHeader } from '@/components/Headers';
import { Screen } from '@/components/Screen';

export function ProgressScreen() {
  return <Screen header={<TabHeader overline="Viço" title="Progress" />}>{null}</Screen>;
}
