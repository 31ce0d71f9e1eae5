import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDate } from '@/formatting/dates';
import { getItemAt } from '../getItemAt';

export const CHART_HEIGHT = 168;

/** Keeps a marker on the plot's edge inside the canvas. */
export const PLOT_INSET = 10;

const TICK_STEP = 25;
const MIN_AXIS_VALUE = 50;
const MAX_DAY_COUNT_WITHOUT_YEAR = 330;

/** Vertical distance only separates points that are almost simultaneous. */
const VERTICAL_DISTANCE_WEIGHT = 0.15;

export interface ChartPoint {
  /** Milliseconds since the epoch. Points are in ascending order of it. */
  time: number;
  value: number;
  range?: { low: number; high: number } | null;
  isFromClinic?: boolean;
  modelVersion?: string | null;
}

export interface Position {
  x: number;
  y: number;
}

type ChartMarker = ChartPoint & Position & { lowY: number; highY: number };

export interface ChartLayout {
  markers: ChartMarker[];
  /** The runs of one model version, which alone share a line. No run has a clinic's marker. */
  segments: ChartMarker[][];
  ticks: { value: number; y: number }[];
  flagXs: number[];
}

function splitByModelVersion(markers: ChartMarker[]): ChartMarker[][] {
  const segments: ChartMarker[][] = [];
  for (const marker of markers.filter(({ isFromClinic }) => !isFromClinic)) {
    const segment = segments.at(-1);
    if (segment && segment[0]?.modelVersion === marker.modelVersion) segment.push(marker);
    else segments.push([marker]);
  }
  return segments;
}

/** A product that started after the last analysis extends the time axis. */
function getEndTime(points: ChartPoint[], flagTimes: number[]): number {
  return Math.max(getItemAt(points, -1).time, ...flagTimes);
}

/** The value axis starts at 0, so that the model's noise does not look like a large change. */
export function getChartLayout(
  points: ChartPoint[],
  width: number,
  flagTimes: number[] = [],
): ChartLayout {
  const maxValue = Math.max(
    MIN_AXIS_VALUE,
    ...points.map(({ value, range }) => range?.high ?? value),
  );
  const stepCount = Math.ceil(maxValue / TICK_STEP);
  const getY = (value: number) =>
    PLOT_INSET + (1 - value / (stepCount * TICK_STEP)) * (CHART_HEIGHT - 2 * PLOT_INSET);

  const startTime = getItemAt(points, 0).time;
  const durationMs = getEndTime(points, flagTimes) - startTime;
  const getX = (time: number) =>
    durationMs === 0
      ? width / 2
      : PLOT_INSET + ((time - startTime) / durationMs) * (width - 2 * PLOT_INSET);

  const markers = points.map((point) => ({
    ...point,
    x: getX(point.time),
    y: getY(point.value),
    lowY: getY(point.range?.low ?? point.value),
    highY: getY(point.range?.high ?? point.value),
  }));

  return {
    markers,
    segments: splitByModelVersion(markers),
    flagXs: flagTimes.map(getX),
    ticks: Array.from({ length: stepCount + 1 }, (_, index) => ({
      value: index * TICK_STEP,
      y: getY(index * TICK_STEP),
    })),
  };
}

/** One to three labels, evenly spaced along the time axis. */
export function getTimeLabels(points: ChartPoint[], flagTimes: number[] = []): string[] {
  const start = new Date(getItemAt(points, 0).time);
  const end = new Date(getEndTime(points, flagTimes));
  if (start.getTime() === end.getTime()) return [formatDate(start, 'shortDay')];

  const dayCount = differenceInCalendarDays(end, start);
  const formatLabel = (date: Date) => {
    if (dayCount === 0) return formatDate(date, 'time');
    if (dayCount <= MAX_DAY_COUNT_WITHOUT_YEAR) return formatDate(date, 'shortDay');
    return `${formatDate(date, 'shortMonth')} ${date.getFullYear()}`;
  };
  const middle = new Date((start.getTime() + end.getTime()) / 2);
  const labels = (dayCount < 2 ? [start, end] : [start, middle, end]).map(formatLabel);
  return labels[0] === labels.at(-1) ? labels.slice(0, 1) : labels;
}

export function findNearestIndex(markers: Position[], touch: Position): number {
  const distances = markers.map(
    ({ x, y }) => Math.abs(x - touch.x) + VERTICAL_DISTANCE_WEIGHT * Math.abs(y - touch.y),
  );
  return distances.indexOf(Math.min(...distances));
}
