import type { DateRange } from '@/api/professionalArea';
import type { Schemas } from '@/api/types';

export interface RangeActionsProps {
  range: DateRange;
  summary: Schemas['AgendaSummary'];
  onDone: (message: string, firstDate: string) => void;
}
