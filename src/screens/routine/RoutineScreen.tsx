import { TabHeader } from '@/components/Headers';
import { Screen } from '@/components/Screen';

export function RoutineScreen() {
  return <Screen header={<TabHeader overline="Viço" title="Routine" />}>{null}</Screen>;
}
