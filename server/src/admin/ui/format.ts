import { formatInstant } from '../../operations/format-values.js';

const countFormat = new Intl.NumberFormat('pt-BR');
const priceFormat = new Intl.NumberFormat('pt-BR', { style: 'currency', currency: 'BRL' });
const listFormat = new Intl.ListFormat('pt-BR');

export const ROMAN_TONES = ['I', 'II', 'III', 'IV', 'V', 'VI'];

export const formatNumber = (count: number) => countFormat.format(count);

export const formatPrice = (cents: number) => priceFormat.format(cents / 100);

/** "seca, mista e normal". */
export const formatList = (items: string[]) => listFormat.format(items);

/** "1 oferta", "1.200 ofertas". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function formatDateTime(instant: string): string {
  const { date, time } = formatInstant(instant);
  return `${date} às ${time}`;
}
