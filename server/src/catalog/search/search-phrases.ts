import type { Sensitivity } from '../../common/profile-options.js';
import type { ConcernKey, SkinType } from '../../common/skin-options.js';
import type { Active } from '../ingredients/actives.js';
import type { ProductCategory, ProductTexture } from '../product-options.js';

// What people type, in the singular and separated by commas. Users see these only as a correction.

export const CATEGORY_PHRASES: Record<ProductCategory, string> = {
  cleanser:
    'limpeza, limpador, limpar, lavar, higienizador, sabonete, sabonete líquido, sabão, cleanser, cleansing, wash',
  toner: 'tônico, tônica, água tônica, toner, tonic',
  serum: 'sérum',
  treatment: 'tratamento, cuidado específico, treatment, targeted care',
  eye: 'olho, pálpebra, eye',
  moisturizer: 'hidratante, hidratar, moisturizer, moisturiser, moisturizing',
  sunscreen:
    'protetor, protetor solar, proteção solar, filtro solar, bloqueador, fotoprotetor, solar, sol, sunscreen, sunblock, sun',
};

/** Kinds of product within a category. The rest of the category follows those named for the kind. */
export const KIND_PHRASES: [ProductCategory, string][] = [
  ['cleanser', 'água micelar, micelar, micellar water, micellar'],
  ['cleanser', 'demaquilante, removedor de maquiagem, makeup remover'],
  ['toner', 'adstringente, astringent'],
  ['toner', 'bruma, água termal, mist'],
];

export const CONCERN_PHRASES: Record<ConcernKey, string> = {
  acne: 'acne, antiacne, acneica, espinha, cravo, secativo, breakout, pimple, blackhead, blemish',
  spots:
    'mancha, antimancha, manchada, mancha escura, mancha de sol, mancha de acne, mancha de espinha, marca de acne, marca de espinha, clareador, clareamento, clarear, uniformizador, melasma, hiperpigmentação, spot, dark spot, brightening, hyperpigmentation',
  redness: 'vermelhidão, avermelhada, rosácea, irritação, irritada, calmante, redness, soothing',
  wrinkles:
    'ruga, antirruga, linha de expressão, linha fina, idade, antiidade, antissinal, antisinal, envelhecimento, antienvelhecimento, rejuvenescedor, madura, firmador, firmeza, flacidez, wrinkle, fine line, age, aging, ageing, antiaging',
  pores: 'poro, poro dilatado, poro aberto, pore',
  dehydration:
    'hidratação, ressecamento, ressecada, ressecado, desidratada, desidratação, hydrating, hydration, dryness, dehydrated',
  dark_circles: 'olheira, antiolheira, bolsa, dark circle',
};

export const SKIN_TYPE_PHRASES: Record<SkinType, string> = {
  dry: 'seca, seco, dry',
  oily: 'oleosa, oleoso, oleosidade, antioleosidade, toque seco, matte, matificante, oil free, oil control, sem óleo, dry touch, oily',
  combination: 'mista, misto, combination',
  normal: 'normal',
  sensitive: 'sensível, sensibilizada, sensitive',
};

export const DARK_SKIN_PHRASES =
  'pele negra, pele preta, pele retinta, pele escura, pele morena, dark skin, black skin';
export const LIGHT_SKIN_PHRASES = 'pele clara, pele branca, fair skin, light skin';

export const PREGNANCY_PHRASES =
  'gestante, grávida, gravidez, gestação, lactante, amamentação, pregnant, pregnancy';

export const TEXTURE_PHRASES: Record<ProductTexture, string> = {
  gel: 'gel',
  gel_cream: 'gel creme, gel cream',
  cream: 'creme, cream',
  lotion: 'loção, lotion',
  fluid: 'fluido, fluid',
  liquid: 'líquido, liquid',
  foam: 'espuma, mousse, foam',
  oil: 'óleo, oil',
  balm: 'bálsamo, balm',
  stick: 'bastão, stick',
};

export const ACTIVE_PHRASES: Record<Active, string> = {
  retinol: 'retinol, retinoide, retinoid, vitamina a',
  salicylic_acid: 'ácido salicílico, salicílico, salicylic acid, salicylic, bha',
  glycolic_acid: 'ácido glicólico, glicólico, glycolic acid, glycolic, aha',
  mandelic_acid: 'ácido mandélico, mandélico, mandelic acid, mandelic',
  azelaic_acid: 'ácido azelaico, azelaico, azelaic acid, azelaic',
  vitamin_c: 'vitamina c, vit c, vitc, vitaminac, ácido ascórbico, vitamin c, ascorbic acid',
  niacinamide: 'niacinamida, niacinamide, nicotinamida, vitamina b3',
  tranexamic_acid: 'ácido tranexâmico, tranexâmico, tranexamic acid, tranexamic',
  kojic_acid: 'ácido kójico, kójico, kojic acid, kojic',
  arbutin: 'arbutina, arbutin, alfa arbutin, alpha arbutin',
  peptides: 'peptídeo, peptide',
  bakuchiol: 'bakuchiol',
  caffeine: 'cafeína, caffeine',
  centella: 'centella, centella asiática, centelha asiática, cica',
  ceramides: 'ceramida, ceramide',
  hyaluronic_acid: 'ácido hialurônico, hialurônico, hyaluronic acid, hyaluronic',
  panthenol: 'pantenol, dexpantenol, panthenol, vitamina b5',
  zinc_pca: 'zinco pca, zinc pca',
  squalane: 'esqualano, squalane',
  shea_butter: 'manteiga de karité, karité, shea butter',
  aloe: 'aloe, aloe vera, babosa',
  allantoin: 'alantoína, allantoin',
  zinc_oxide: 'óxido de zinco, zinc oxide, físico',
  iron_oxides: 'óxido de ferro, iron oxide',
  vitamin_e: 'vitamina e, vit e, vitamin e',
  lactic_acid: 'ácido lático, ácido láctico, lático, lactic acid',
  glycerin: 'glicerina, glycerin',
};

export const EXFOLIANT_PHRASES = 'esfoliante, esfoliação, peeling, exfoliant, exfoliating';

export const TINTED_PHRASES = 'com cor, tonalizante, tinted';
export const UNTINTED_PHRASES = 'sem cor, incolor, untinted';
export const SPF_PHRASES = 'fps, spf, fator';

/** Each follows "sem" or "without", or precedes "free". */
export const AVOIDED_GROUP_PHRASES: Record<Sensitivity, string> = {
  fragrance: 'perfume, fragrância, cheiro, fragrance',
  drying_alcohol: 'álcool, alcohol',
  essential_oils: 'óleo essencial, essential oil',
  retinoids: 'retinol, retinoide',
  exfoliating_acids: 'ácido, acid',
  sulfates: 'sulfato, sulfate',
  parabens: 'parabeno, paraben',
  lanolin: 'lanolina, lanolin',
};

export const NEGATION_WORDS = 'sem, without';

/** Words that narrow nothing in a catalogue of facial care. */
export const FILLER_WORDS = `a, o, as, os, e, ou, de, da, do, dos, das, em, na, no, nas, nos, um, uma, com, para, pra, pro, por, que,
  qual, meu, minha, anti, contra, pele, rosto, face, facial, área, região, contorno, testa, nariz, queixo, bochecha, tipo, produto,
  melhor, bom, boa, tirar, remover, reduzir, diminuir, controle, quero, preciso, comprar, uso, muito, skincare,
  the, and, or, for, with, to, my, of, skin, care, best, good, product, prone, under`;
