import type { TFunction } from 'i18next';
import type { Schemas } from '@/api/types';
import { formatMetricList } from '@/components/analysis/metricPresentation';
import { formatGroup } from '@/components/products/formatGroup';
import { formatList } from '@/formatting/lists';

type ProductFit = Schemas['ProductFit'];

interface FitDescription {
  verdict: 'match' | 'mismatch' | 'overBudget' | 'unknown';
  sentences: string[];
}

function describeConflicts(t: TFunction, { conflicts }: ProductFit): string[] {
  // Several causes can exclude one group; only the first is shown.
  return conflicts
    .filter(({ group }, index) => conflicts.findIndex((other) => other.group === group) === index)
    .map(({ cause, group, ingredients }) =>
      t(`products.fit.conflict.${cause}`, {
        group: formatGroup(t, group),
        ingredients: ingredients.join(', '),
      }),
    );
}

function describeMismatches(t: TFunction, fit: ProductFit): string[] {
  const skinType = fit.skinType ? t(`terms.skinTypePhrase.${fit.skinType}`) : '';
  return fit.mismatchReasons.flatMap((reason) => {
    // The offers section shows these two reasons.
    if (reason === 'retired' || reason === 'no_offer') return [];
    if (reason === 'excluded_ingredient') return describeConflicts(t, fit);
    return t(`products.fit.mismatch.${reason}`, { skinType });
  });
}

function describeBenefits(t: TFunction, fit: ProductFit): string[] {
  const concerns = formatMetricList(t, fit.matchedConcerns);
  const groups = fit.avoidedSensitivities.map((group) => formatGroup(t, group));
  return [
    fit.skinType &&
      t('products.fit.suitsSkinType', { skinType: t(`terms.skinTypePhrase.${fit.skinType}`) }),
    fit.matchedConcerns.length > 0 && t('products.fit.helpsWith', { concerns }),
    groups.length > 0 && t('products.fit.freeOf', { groups: formatList(t, groups) }),
    fit.isWithinBudgetLimit && t('products.fit.withinBudget'),
  ].filter((sentence) => typeof sentence === 'string');
}

export function describeFit(t: TFunction, fit: ProductFit): FitDescription {
  const mismatches = describeMismatches(t, fit);
  if (mismatches.length === 1 && fit.mismatchReasons.includes('budget')) {
    return { verdict: 'overBudget', sentences: [...mismatches, ...describeBenefits(t, fit)] };
  }
  if (mismatches.length > 0) return { verdict: 'mismatch', sentences: mismatches };
  if (fit.skinType === null) return { verdict: 'unknown', sentences: [t('products.fit.unknown')] };
  return { verdict: 'match', sentences: describeBenefits(t, fit) };
}
