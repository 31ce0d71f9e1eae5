import { getLanguage } from '@/locales/i18n';

const priceFormat = new Intl.NumberFormat('pt-BR', { style: 'currency', currency: 'BRL' });

const TONE_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI'];

/** Prices keep the Brazilian format in both languages, as the stores show them. */
export function formatPrice(priceCents: number): string {
  return priceFormat.format(priceCents / 100);
}

/** As in "R$ 1,99/ml". */
export function formatUnitPrice(
  priceCents: number,
  quantity: { amount: number; unit: string },
): string {
  return `${formatPrice(priceCents / quantity.amount)}/${quantity.unit}`;
}

export function formatNumber(value: number, fractionDigitCount = 0): string {
  return value.toLocaleString(getLanguage(), {
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  });
}

/** The Roman numeral of a Fitzpatrick tone from 1 to 6. */
export function formatTone(tone: number): string {
  return TONE_NUMERALS[tone - 1] ?? String(tone);
}
