import type { Reading } from '../../src/skin-model/skin-model.js';
import type { LabelledPhoto } from './dataset.js';

export interface EvaluatedPhoto extends LabelledPhoto {
  /** `measured`, or the reason for refusing the photo. */
  outcome: string;
  measurements?: Reading;
}

/** Analyses `jpeg`, which shows the subject of `photo`, with parameters not fitted to that subject. */
export type EvaluatePhoto = (photo: LabelledPhoto, jpeg: Uint8Array) => Promise<EvaluatedPhoto>;

export const TONE_GROUPS = ['1-2', '3-4', '5-6', 'no label'] as const;
const LABEL_WIDTH = 34;
const CELL_WIDTH = 22;

export function getToneGroup({ tone }: { tone?: number }): (typeof TONE_GROUPS)[number] {
  return tone ? TONE_GROUPS[Math.floor((tone - 1) / 2)]! : 'no label';
}

export function printLine(label: string, ...cells: string[]): void {
  console.log(
    `  ${label.padEnd(LABEL_WIDTH)}${cells.map((cell) => cell.padEnd(CELL_WIDTH)).join('')}`.trimEnd(),
  );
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
  return `${Math.round((100 * count) / items.length)}% (${count}/${items.length})`;
}

export function formatFigure(value: number, count: number, fractionDigits = 0): string {
  return Number.isFinite(value) ? `${value.toFixed(fractionDigits)} (n=${count})` : '-';
}
