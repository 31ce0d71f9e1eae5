import { normalizeText } from '../../common/text/normalize-text.js';
import { type Active, ACTIVE_PATTERNS, ACTIVES } from './actives.js';
import { createWordPattern } from './ingredient-patterns.js';

/** One substance, as in "retinol", "ácido salicílico" or "vitamina A". */
const SUBSTANCE = String.raw`(?:acido |vitamina? )?\w+(?: acid)?`;

/**
 * A name mentions a substance that is absent only in these forms. They cover one substance and no
 * more, because "Sérum sem Perfume Retinol 0,3%" has retinol.
 */
const ABSENT_SUBSTANCE = new RegExp(
  String.raw`\b(?:sem|livre de|without|alternativ[ao] (?:natural |vegetal )?(?:ao?|para o)|alternative to) ${SUBSTANCE}|\b\w+[ -](?:free|alternative)\b`,
  'g',
);

/** The short forms of product names, which would be false matches in an ingredient list. */
const SHORT_NAME_PATTERNS: Partial<Record<Active, RegExp>> = {
  retinol: createWordPattern('\\w*retino(?:l|ide?)\\w*', 'vit\\.? a'),
  salicylic_acid: createWordPattern('salic[iy]lic[oa]?', 'bhas?'),
  glycolic_acid: createWordPattern('(?<!extrato )gl[iy]colic[oa]?', 'ahas?'),
  mandelic_acid: createWordPattern('mandelic[oa]?'),
  lactic_acid: createWordPattern('lac?tic[oa]?'),
  azelaic_acid: createWordPattern('azelaic[oa]?'),
  vitamin_c: createWordPattern('vit\\.? c'),
};

/** The actives that a product's name announces. */
export function findNamedActives(productName: string): Active[] {
  const name = normalizeText(productName).replace(ABSENT_SUBSTANCE, '');
  return ACTIVES.filter(
    (active) => ACTIVE_PATTERNS[active].test(name) || SHORT_NAME_PATTERNS[active]?.test(name),
  );
}
