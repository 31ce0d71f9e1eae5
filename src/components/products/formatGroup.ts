import type { TFunction } from 'i18next';
import type { Schemas } from '@/api/types';

type IngredientGroup = Schemas['ProductFit']['conflicts'][number]['group'];

export function formatGroup(t: TFunction, group: IngredientGroup): string {
  if (group === 'arbutin' || group === 'salicylic_acid') return t(`products.active.${group}.name`);
  return t(`terms.sensitivity.${group === 'ahas' ? 'exfoliating_acids' : group}`).toLowerCase();
}
