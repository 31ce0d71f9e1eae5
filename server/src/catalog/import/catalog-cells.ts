import { z } from 'zod';
import { applyParser, type CellResult, createTextCell } from '../../csv/cell-schemas.js';

const MAX_URL_LENGTH = 2000;

/** Upper case, so that "ab-1" and "AB-1" are one product. */
export const skuCell = createTextCell(64)
  .refine(
    (sku) => !/^\d(?:[.,]\d+)?e\+\d+$/i.test(sku),
    'The spreadsheet rounded this code to scientific notation. Format the column as text.',
  )
  .transform((sku) => sku.toUpperCase());

export const storeNameCell = createTextCell(80);

function parseHttpsUrl(text: string): CellResult<string> {
  if (!/^https:\/\/[^\s\\]+$/i.test(text) || !URL.canParse(text)) {
    return { error: 'Expected an address that starts with https:// and has no spaces.' };
  }
  const { username, password, href } = new URL(text);
  if (username || password) return { error: 'An address must not hold a user name or password.' };
  return { value: href };
}

export const httpsUrlCell = z
  .string()
  .max(MAX_URL_LENGTH, `Expected at most ${MAX_URL_LENGTH} characters.`)
  .transform(applyParser(parseHttpsUrl));
