import { z } from 'zod';
import { normalizeText } from '../../common/text/normalize-text.js';
import {
  applyParser,
  booleanCell,
  type CellResult,
  createChoiceCell,
  createChoiceListCell,
  createIntegerCell,
  createMultilineTextCell,
  createTextCell,
  rejectCell,
} from '../../csv/cell-schemas.js';
import { isMedicine } from '../ingredients/medicines.js';
import { splitIngredients } from '../ingredients/split-ingredients.js';
import { httpsUrlCell, SKU_ALIASES, skuCell } from './catalog-cells.js';
import {
  CATEGORY_CHOICES,
  CONCERN_CHOICES,
  SKIN_CHOICES,
  TEXTURE_CHOICES,
} from './label-wording.js';

const ROMAN_TONES = ['I', 'II', 'III', 'IV', 'V', 'VI'];

/** What people type in a cell for which they have no value. */
const NO_VALUE =
  /^(?:-+|n[/.]?[ad]\.?|null|none|unknown|desconhecidos?|indisponivel|nao (?:informad|disponive|const|se aplica).*|(?:ver|vide|veja|consulte|consultar) .*|sem informac.*)$/;

const createOptionalCell = <Cell extends z.ZodType>(cell: Cell) =>
  z.preprocess(
    (text) => (typeof text === 'string' && NO_VALUE.test(normalizeText(text)) ? null : text),
    cell.nullish(),
  );

function rejectMedicine<Value>(names: string[], value: Value): CellResult<Value> {
  const name = names.find(isMedicine);
  if (!name) return { value };
  const message = `${name} is a medicine. The catalogue holds only cosmetics.`;
  return rejectCell('medicine', message, { name });
}

const ingredientListCell = createMultilineTextCell(10_000)
  .transform(splitIngredients)
  .transform(applyParser((names: string[]) => rejectMedicine(names, names)));

const toneCell = z
  .string()
  .transform((text) => `${ROMAN_TONES.indexOf(text.toUpperCase()) + 1 || text}`)
  .pipe(createIntegerCell(1, 6));

const spfCell = z
  .string()
  .transform((text) => text.replace(/^(?:FPS|SPF) ?|\+$/gi, ''))
  .pipe(createIntegerCell(2, 100));

const sizeCell = createTextCell(40).transform((text) =>
  text.replace(/(?<=\d) ?(ml|g)\b/gi, (_, unit: string) => ` ${unit.toLowerCase()}`),
);

export const productRowSchema = z.object({
  sku: skuCell,
  name: createTextCell(200).transform(applyParser((name: string) => rejectMedicine([name], name))),
  brand: createTextCell(80),
  category: createChoiceCell(CATEGORY_CHOICES),
  skin_types: createChoiceListCell(SKIN_CHOICES),
  ingredients: ingredientListCell.nullable(),
  ingredients_complete: createOptionalCell(booleanCell),
  concerns: createOptionalCell(createChoiceListCell(CONCERN_CHOICES)),
  min_tone: createOptionalCell(toneCell),
  max_tone: createOptionalCell(toneCell),
  key_ingredients: createOptionalCell(ingredientListCell),
  texture: createOptionalCell(createChoiceCell(TEXTURE_CHOICES)),
  spf: createOptionalCell(spfCell),
  is_tinted: createOptionalCell(booleanCell),
  size: createOptionalCell(sizeCell),
  image_url: createOptionalCell(httpsUrlCell),
});

export type ProductImportRow = z.infer<typeof productRowSchema>;

export const PRODUCT_COLUMN_ALIASES: Record<keyof ProductImportRow, string[]> = {
  sku: SKU_ALIASES,
  name: ['nome', 'nome do produto', 'produto', 'título', 'product name', 'descrição'],
  brand: ['marca', 'fabricante'],
  category: ['categoria', 'tipo de produto'],
  skin_types: ['tipos de pele', 'tipo de pele', 'pele', 'skin type'],
  ingredients: ['ingredientes', 'lista de ingredientes', 'composição', 'INCI', 'fórmula'],
  ingredients_complete: ['lista completa', 'ingredientes completos'],
  concerns: ['necessidades', 'necessidade', 'preocupações', 'indicações', 'indicação'],
  min_tone: ['tom mínimo', 'fototipo mínimo'],
  max_tone: ['tom máximo', 'fototipo máximo'],
  key_ingredients: ['ativos', 'principais ativos', 'ingredientes principais', 'ingredientes-chave'],
  texture: ['textura'],
  spf: ['FPS', 'fator de proteção', 'fator de proteção solar'],
  is_tinted: ['com cor', 'tem cor'],
  size: ['tamanho', 'conteúdo', 'volume', 'quantidade', 'peso líquido'],
  image_url: ['imagem', 'link da imagem', 'URL da imagem', 'foto'],
};
