import { type CellResult, rejectCell } from '../../csv/cell-schemas.js';

const MAX_PRICE_CENTS = 10_000_000;

const CURRENCY = /^(?:R\$|BRL)|(?:R\$|BRL)$/i;

/** Each captures the whole reais and the cents. */
const PRICE_FORMATS = [
  /^(\d+)(?:[.,](\d{1,2}))?$/, // 128 128,29 128.29
  /^(\d{1,3}(?:[. ]\d{3})+),(\d{1,2})$/, // 1.128,29
  /^(\d{1,3}(?:[, ]\d{3})+)\.(\d{1,2})$/, // 1,128.29
];

export function parsePriceCents(text: string): CellResult<number> {
  const amount = text.replace(/\s+/g, ' ').replace(CURRENCY, '').trim();
  if (/^\d+[.,]\d{3}$/.test(amount)) {
    const message =
      'Ambiguous price: the separator can mark thousands or decimals. Write the cents, as in 1.128,00.';
    return rejectCell('ambiguous_price', message);
  }
  const [, reais, cents = ''] =
    PRICE_FORMATS.map((format) => format.exec(amount)).find(Boolean) ?? [];
  if (reais === undefined) {
    const message = 'Expected the price of one unit in reais, as in 128,29, with no other text.';
    return rejectCell('invalid_price', message);
  }
  const value = Number(reais.replace(/\D/g, '')) * 100 + Number(cents.padEnd(2, '0'));
  if (value === 0 || value > MAX_PRICE_CENTS) {
    const message = `Expected a price above zero and of at most ${MAX_PRICE_CENTS / 100} reais.`;
    return rejectCell('price_out_of_range', message, { maxPriceCents: MAX_PRICE_CENTS });
  }
  return { value };
}
