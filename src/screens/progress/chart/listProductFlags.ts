import { parseISO } from 'date-fns/parseISO';
import type { Schemas } from '@/api/types';
import { toIsoDate } from '@/domain/dates';
import { getItemAt } from '../getItemAt';
import type { ChartPoint } from './chartLayout';

/** More flags than this would not fit side by side on a narrow phone. */
const MAX_FLAG_COUNT = 8;

export interface ProductFlag {
  date: string;
  time: number;
  names: string[];
}

/** One flag for each date on which products started, from the first of `points` on. */
export function listProductFlags(
  starts: Schemas['ProductStart'][],
  points: ChartPoint[],
): ProductFlag[] {
  const getDate = ({ time }: ChartPoint) => toIsoDate(new Date(time));
  const firstDate = getDate(getItemAt(points, 0));
  const dates = [...new Set(starts.map(({ date }) => date))].filter((date) => date >= firstDate);
  return dates.slice(-MAX_FLAG_COUNT).map((date) => ({
    date,
    // On the day of an analysis, the products most likely followed from it.
    time:
      points.filter((point) => getDate(point) === date).at(-1)?.time ??
      parseISO(`${date}T12:00`).getTime(),
    names: starts.filter((start) => start.date === date).map(({ name }) => name),
  }));
}
