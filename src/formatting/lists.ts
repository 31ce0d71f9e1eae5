import type { TFunction } from 'i18next';

/** Joins as in "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(t: TFunction, items: string[]): string {
  const last = items.at(-1) ?? '';
  if (items.length < 2) return last;
  return t('common.pair', { first: items.slice(0, -1).join(', '), last });
}
