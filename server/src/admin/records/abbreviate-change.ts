import type { FieldChange } from '../../operations/audit/audit.js';

const MAX_LENGTH = 160;
const CONTEXT_LENGTH = 30;

export const abbreviateText = (text: string) =>
  text.length > MAX_LENGTH ? `${text.slice(0, MAX_LENGTH - 1)}…` : text;

/** Starts two long texts near their first difference, which may be the fortieth ingredient. */
export function abbreviateChange({ column, before, after }: FieldChange): FieldChange {
  if (Math.max(before.length, after.length) <= MAX_LENGTH) return { column, before, after };
  let sharedLength = 0;
  while (sharedLength < before.length && before[sharedLength] === after[sharedLength])
    sharedLength += 1;
  const start = before.lastIndexOf(' ', sharedLength - CONTEXT_LENGTH) + 1;
  const abbreviate = (text: string) => abbreviateText(start > 0 ? `…${text.slice(start)}` : text);
  return { column, before: abbreviate(before), after: abbreviate(after) };
}
