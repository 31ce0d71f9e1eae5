import { z } from 'zod';
import {
  applyParser,
  type CellResult,
  createTextCell,
  rejectCell,
} from '../../csv/cell-schemas.js';

const MAX_URL_LENGTH = 2000;

export const SKU_ALIASES = ['código', 'código do produto', 'cód', 'referência', 'ref', 'EAN'];
export const STORE_ALIASES = ['loja', 'nome da loja'];

/** Upper case, so that "ab-1" and "AB-1" are one product. */
function parseSku(text: string): CellResult<string> {
  if (!/^\d(?:[.,]\d+)?e\+\d+$/i.test(text)) return { value: text.toUpperCase() };
  const message =
    'The spreadsheet rounded this code to scientific notation. Format the column as text.';
  return rejectCell('scientific_notation', message);
}

export const skuCell = createTextCell(64).transform(applyParser(parseSku));

export const storeNameCell = createTextCell(80);

function parseHttpsUrl(text: string): CellResult<string> {
  if (!/^https:\/\/[^\s\\]+$/i.test(text) || !URL.canParse(text)) {
    const message = 'Expected an address that starts with https:// and has no spaces.';
    return rejectCell('invalid_url', message);
  }
  const { username, password, href } = new URL(text);
  if (!username && !password) return { value: href };
  return rejectCell('url_credentials', 'An address must not hold a user name or password.');
}

export const httpsUrlCell = z.string().max(MAX_URL_LENGTH).transform(applyParser(parseHttpsUrl));
