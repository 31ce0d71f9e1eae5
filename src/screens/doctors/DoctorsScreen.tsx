import { TabHeader } from '@/components/Headers';
import { Screen } from '@/components/Screen';

export function DoctorsScreen() {
  return <Screen header={<TabHeader overline="Viço" title="Doctors" />}>{null}</Screen>;
}
