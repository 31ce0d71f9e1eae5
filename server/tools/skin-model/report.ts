import { getToneGroup, TONE_GROUPS } from './dataset.js';

const LABEL_WIDTH = 44;
const CELL_WIDTH = 20;

export function printLine(label: string, ...cells: string[]): void {
  const columns = cells.map((cell) => cell.padEnd(CELL_WIDTH));
  console.log(`  ${label.padEnd(LABEL_WIDTH)}${columns.join('')}`.trimEnd());
}

export function printHeading(measure: string, target: string): void {
  console.log(`\n${measure}\nTarget: ${target}`);
}

export function printToneHeading(measure: string, target: string): void {
  printHeading(measure, target);
  printLine('tone', ...TONE_GROUPS, 'all');
}

/** Prints a summary of `items` for each tone group, and for all of them. */
export function printToneRow<Item extends { tone?: number }>(
  label: string,
  items: Item[],
  summarize: (items: Item[]) => string,
): void {
  const groups = TONE_GROUPS.map((group) => items.filter((item) => getToneGroup(item) === group));
  printLine(
    label,
    ...[...groups, items].map((group) => (group.length > 0 ? summarize(group) : '-')),
  );
}

export function formatShare<Item>(items: Item[], isCounted: (item: Item) => boolean): string {
  const count = items.filter(isCounted).length;
  return `${((100 * count) / items.length).toFixed(1)}% (${count}/${items.length})`;
}

/** Summarises the `values` that are not NaN. */
export function formatSummary(values: number[], summarize: (values: number[]) => number): string {
  const measured = values.filter(Number.isFinite);
  return measured.length > 0 ? `${summarize(measured).toFixed(1)} (n=${measured.length})` : '-';
}
