import { z } from 'zod';
import { type ConcernKey, SKIN_TYPES, type SkinType } from '../../common/skin-options.js';
import { normalizeText } from '../../common/text/normalize-text.js';
import {
  applyParser,
  booleanCell,
  type CellResult,
  createChoiceCell,
  createChoiceParser,
  createIntegerCell,
  createMultilineTextCell,
  createTextCell,
} from '../../csv/cell-schemas.js';
import { isMedicine } from '../ingredients/medicines.js';
import { splitIngredients } from '../ingredients/split-ingredients.js';
import type { ProductCategory, ProductTexture } from '../product-options.js';
import { httpsUrlCell, skuCell } from './catalog-cells.js';

const CATEGORY_ALIASES: Record<ProductCategory, string[]> = {
  cleanser: [
    'limpeza',
    'limpeza facial',
    'limpador',
    'sabonete',
    'sabonete facial',
    'gel de limpeza',
  ],
  toner: ['tônico', 'tônico facial'],
  serum: ['sérum facial'],
  treatment: ['tratamento', 'cuidado específico'],
  eye: ['olhos', 'área dos olhos', 'contorno dos olhos', 'creme para olhos'],
  moisturizer: ['moisturiser', 'hidratante', 'hidratante facial', 'hidratação'],
  sunscreen: ['protetor solar', 'protetor', 'proteção solar', 'filtro solar'],
};

const SKIN_TYPE_ALIASES: Record<SkinType | 'all', string[]> = {
  dry: ['seca', 'secas'],
  oily: ['oleosa', 'oleosas'],
  combination: ['mista', 'mistas'],
  normal: ['normais'],
  sensitive: ['sensível', 'sensíveis'],
  all: ['todas', 'todos', 'todos os tipos', 'todos os tipos de pele', 'todas as peles'],
};

const CONCERN_ALIASES: Record<ConcernKey, string[]> = {
  acne: ['cravos', 'espinhas'],
  spots: ['manchas', 'manchas aparentes'],
  redness: ['vermelhidão'],
  wrinkles: ['rugas', 'linhas de expressão'],
  pores: ['poros', 'poros aparentes'],
  dehydration: ['desidratação', 'ressecamento', 'aspecto ressecado'],
  dark_circles: ['olheiras'],
};

const TEXTURE_ALIASES: Record<ProductTexture, string[]> = {
  gel: [],
  gel_cream: ['gel creme'],
  cream: ['creme'],
  lotion: ['loção', 'leite'],
  fluid: ['fluido', 'sérum'],
  liquid: ['líquido', 'água'],
  foam: ['espuma', 'mousse'],
  oil: ['óleo'],
  balm: ['bálsamo', 'pomada'],
  stick: ['bastão', 'barra'],
};

/** What people type in a cell for which they have no value. */
const NO_VALUE =
  /^(?:n[/.]?[ad]\.?|null|none|unknown|desconhecidos?|indisponivel|nao (?:informad|disponive|const).*|(?:ver|vide|veja|consulte|consultar) .*|sem informac.*)$/;

/** Options separated by "|", or as in a sentence: "pele mista, oleosa e normal". */
function createChoiceListCell<Option extends string>(aliases: Record<Option, string[]>) {
  const parseChoice = createChoiceParser(aliases);
  return createMultilineTextCell(500).transform(
    applyParser((text: string): CellResult<Option[]> => {
      const options = new Set<Option>();
      for (const name of text.split(/[|,;/\n]| e /i).filter((part) => part.trim() !== '')) {
        const result = parseChoice(name.trim().replace(/^peles? /i, ''));
        if ('error' in result) return { error: `Unknown value "${name.trim()}". ${result.error}` };
        options.add(result.value);
      }
      return options.size > 0 ? { value: [...options] } : { error: 'Expected at least one value.' };
    }),
  );
}

function parseIngredientList(text: string): CellResult<string[]> {
  if (NO_VALUE.test(normalizeText(text))) return { value: [] };
  if (/(?:\.\.\.|…|\betc\.?|\b(?:e|entre) outros\.?)$/i.test(text)) {
    return { error: 'The list is incomplete. Give all of it, or leave the cell empty.' };
  }
  const names = splitIngredients(text);
  const medicine = names.find(isMedicine);
  if (medicine) return { error: `${medicine} is a medicine. The catalogue holds only cosmetics.` };
  return { value: names };
}

const ingredientListCell = createMultilineTextCell(10_000).transform(
  applyParser(parseIngredientList),
);

export const productRowSchema = z.object({
  sku: skuCell,
  name: createTextCell(200).refine(
    (name) => !isMedicine(name),
    'This names a medicine. The catalogue holds only cosmetics.',
  ),
  brand: createTextCell(80),
  category: createChoiceCell(CATEGORY_ALIASES),
  skin_types: createChoiceListCell(SKIN_TYPE_ALIASES).transform((choices) =>
    SKIN_TYPES.filter((skinType) => choices.includes(skinType) || choices.includes('all')),
  ),
  ingredients: ingredientListCell.nullable(),
  concerns: createChoiceListCell(CONCERN_ALIASES).nullish(),
  min_tone: createIntegerCell(1, 6).nullish(),
  max_tone: createIntegerCell(1, 6).nullish(),
  key_ingredients: ingredientListCell.nullish(),
  texture: createChoiceCell(TEXTURE_ALIASES).nullish(),
  spf: z
    .string()
    .transform((text) => text.replace(/^(?:FPS|SPF) ?|\+$/gi, ''))
    .pipe(createIntegerCell(2, 100))
    .nullish(),
  is_tinted: booleanCell.nullish(),
  size: createTextCell(40).nullish(),
  image_url: httpsUrlCell.nullish(),
});

export type ProductImportRow = z.infer<typeof productRowSchema>;
