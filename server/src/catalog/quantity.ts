import { normalizeText } from '../common/text/normalize-text.js';

export const QUANTITY_UNITS = ['ml', 'g'] as const;

export interface Quantity {
  amount: number;
  unit: (typeof QUANTITY_UNITS)[number];
}

/** The metric units come first, because a label prints ounces only as a rounded conversion. */
const UNIT_CONVERSIONS: [pattern: string, Quantity][] = [
  ['ml|mililitros?', { amount: 1, unit: 'ml' }],
  ['g|grs?|gramas?', { amount: 1, unit: 'g' }],
  ['l|lt|litros?', { amount: 1000, unit: 'ml' }],
  ['kg', { amount: 1000, unit: 'g' }],
  [String.raw`fl\.? ?oz`, { amount: 29.57, unit: 'ml' }],
  ['oz', { amount: 28.35, unit: 'g' }],
];

const AMOUNT = String.raw`(?<![\w.,-])(?:(\d+) ?x ?)?(\d+(?:[.,]\d+)?)`;

const QUANTITY_PATTERNS = UNIT_CONVERSIONS.map(([unitPattern, conversion]) => ({
  pattern: new RegExp(String.raw`${AMOUNT} ?(?:${unitPattern})\b`, 'g'),
  conversion,
}));

/** No package holds a fraction of a millilitre or gram to three places, so "1.000 ml" is a litre. */
function parseAmount(text: string, conversion: Quantity): number {
  const hasThousandsSeparator = conversion.amount === 1 && /^[1-9][.,]\d{3}$/.test(text);
  return Number(text.replace(/[.,]/, hasThousandsSeparator ? '' : '.'));
}

/** Reads "200ml", "1,5 L" or "2 x 15 g". Returns `null` unless `text` holds exactly one quantity. */
export function parseQuantity(text: string): Quantity | null {
  const normalizedText = normalizeText(text).replaceAll('×', 'x');
  // A kit, such as "50 ml + 15 g", has no single quantity.
  if (/[a-z] ?\+ ?\d/.test(normalizedText)) return null;
  for (const { pattern, conversion } of QUANTITY_PATTERNS) {
    const [match, ...otherMatches] = normalizedText.matchAll(pattern);
    if (!match) continue;
    const [, packCount = '1', amountText = ''] = match;
    const amount = Number(packCount) * parseAmount(amountText, conversion) * conversion.amount;
    if (amount === 0 || otherMatches.length > 0) return null;
    return { amount: Math.round(amount * 100) / 100, unit: conversion.unit };
  }
  return null;
}
