import type { TFunction } from 'i18next';

/** Joins as in "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(
  t: TFunction,
  items: string[],
  conjunction: 'and' | 'or' = 'and',
): string {
  const last = items.at(-1) ?? '';
  if (items.length < 2) return last;
  return `${items.slice(0, -1).join(', ')} ${t(`common.${conjunction}`)} ${last}`;
}
