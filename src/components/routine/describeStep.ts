import { setISODay } from 'date-fns/setISODay';
import type { TFunction } from 'i18next';
import type { Period, RoutineStep } from '@/api/routine';
import type { Schemas } from '@/api/types';
import { isDailyStep } from '@/domain/schedule';
import { formatDate } from '@/formatting/dates';
import { formatList } from '@/formatting/lists';
import { formatPrice, formatTone } from '@/formatting/numbers';
import { capitalize } from '@/formatting/text';

type StepReason = Schemas['StepReason'];

/** A step, a removed step or a paused product. */
export type StepProduct = Pick<RoutineStep, 'category' | 'product' | 'ownedProduct'>;

export function describeReason(t: TFunction, reason: StepReason): string {
  switch (reason.code) {
    case 'concern': {
      const concern = t(`terms.concern.${reason.concern}`).toLowerCase();
      if (!reason.active) return t('routine.reason.concern', { concern });
      const active = capitalize(t(`products.active.${reason.active}.name`));
      return t('routine.reason.concernWithActive', { active, concern });
    }
    case 'skin_type':
      return t('routine.reason.skin_type', {
        skinType: t(`terms.skinTypePhrase.${reason.skinType}`),
      });
    case 'climate':
      return t(`routine.reason.climate.${reason.climate}`);
    case 'tone':
    case 'tinted_for_tone':
      return t(`routine.reason.${reason.code}`, { tone: formatTone(reason.tone) });
    case 'spf':
      return t('routine.reason.spf', { spf: reason.spf });
    case 'free_of': {
      const names = reason.sensitivities.map((key) => t(`terms.sensitivity.${key}`).toLowerCase());
      return t('routine.reason.free_of', { ingredients: formatList(t, names) });
    }
    case 'budget':
      return t('routine.reason.budget', { price: formatPrice(reason.limitCents) });
    default:
      return t(`routine.reason.${reason.code}`);
  }
}

/** The server lists the most specific reason first. */
export function describeMainReason(t: TFunction, [reason]: StepReason[]): string {
  return reason ? describeReason(t, reason) : '';
}

export function formatWeekdays(t: TFunction, weekdays: number[]): string {
  return formatList(
    t,
    weekdays.map((weekday) => formatDate(setISODay(0, weekday), 'weekday')),
  );
}

export function describeFrequency(
  t: TFunction,
  step: Pick<RoutineStep, 'period' | 'weekdays'>,
): string {
  if (isDailyStep(step)) return t(`routine.step.everyDay.${step.period}`);
  return t('routine.step.onNights', { days: formatWeekdays(t, step.weekdays) });
}

export function describePeriods(t: TFunction, periods: Period[]): string {
  const [period = 'both'] = periods.length === 1 ? periods : [];
  return t(`routine.placement.periods.${period}`);
}

export function getProductName(
  t: TFunction,
  { product, ownedProduct, category }: StepProduct,
): string {
  return (
    ownedProduct?.name ??
    product?.name ??
    t('routine.step.noProduct', { category: t(`terms.category.${category}`) })
  );
}

export function getProductId({ product, ownedProduct }: StepProduct): string | undefined {
  return ownedProduct?.id ?? product?.id;
}
