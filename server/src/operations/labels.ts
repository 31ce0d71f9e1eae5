import type { Specialty } from '../booking/professionals/specialties.js';
import type { ProductCategory, ProductTexture } from '../catalog/product-options.js';
import type { ConcernKey, SkinType } from '../common/skin-options.js';

// Pages, downloads and the audit log show these. The importers read each one back as its key.

export const CATEGORY_LABELS: Record<ProductCategory, string> = {
  cleanser: 'Limpeza',
  toner: 'Tônico',
  serum: 'Sérum',
  treatment: 'Cuidado específico',
  eye: 'Área dos olhos',
  moisturizer: 'Hidratante',
  sunscreen: 'Protetor solar',
};

export const SKIN_TYPE_LABELS: Record<SkinType, string> = {
  dry: 'Seca',
  oily: 'Oleosa',
  combination: 'Mista',
  normal: 'Normal',
  sensitive: 'Sensível',
};

export const CONCERN_LABELS: Record<ConcernKey, string> = {
  acne: 'Cravos e espinhas',
  spots: 'Manchas aparentes',
  redness: 'Vermelhidão',
  wrinkles: 'Linhas de expressão',
  pores: 'Poros aparentes',
  dehydration: 'Aspecto ressecado',
  dark_circles: 'Olheiras',
};

export const TEXTURE_LABELS: Record<ProductTexture, string> = {
  gel: 'Gel',
  gel_cream: 'Gel-creme',
  cream: 'Creme',
  lotion: 'Loção',
  fluid: 'Fluido',
  liquid: 'Líquido',
  foam: 'Espuma',
  oil: 'Óleo',
  balm: 'Bálsamo',
  stick: 'Bastão',
};

export const SPECIALTY_LABELS: Record<Specialty, string> = {
  dermatology: 'Dermatologia',
  plastic_surgery: 'Cirurgia plástica',
  allergy: 'Alergia e imunologia',
  general_medicine: 'Clínica geral',
  aesthetics: 'Estética',
};

export const BOOLEAN_LABELS = { yes: 'Sim', no: 'Não' };
