import type { TFunction } from 'i18next';
import * as v from 'valibot';
import { getAge, getServerDate } from '@/domain/age';
import { normalizePhone } from '@/domain/phone';
import { TEXT_LIMITS } from '@/domain/textLimits';
import { isExistingDate, isMonthFirst, toIsoBirthDate } from './birthDateText';

export const SMS_CODE_LENGTH = 6;
const MAXIMUM_AGE = 120;

export function getBirthDateFormat(t: TFunction): string {
  return t(isMonthFirst() ? 'auth.fields.monthFirstFormat' : 'auth.fields.dayFirstFormat');
}

/** The rules of the fields that several account forms share, with translated messages. */
export function createFieldSchemas(t: TFunction) {
  const maxPasswordLength = v.maxLength<string, number, string>(
    TEXT_LIMITS.password.maxLength,
    t('auth.fields.passwordTooLong', { count: TEXT_LIMITS.password.maxLength }),
  );
  return {
    phone: v.pipe(
      v.string(),
      v.check((text) => normalizePhone(text) !== undefined, t('auth.fields.phoneInvalid')),
    ),
    currentPassword: v.pipe(
      v.string(),
      v.minLength(1, t('auth.fields.passwordRequired')),
      maxPasswordLength,
    ),
    newPassword: v.pipe(
      v.string(),
      v.minLength(
        TEXT_LIMITS.password.minLength,
        t('auth.fields.passwordTooShort', { count: TEXT_LIMITS.password.minLength }),
      ),
      maxPasswordLength,
    ),
    birthDate: v.pipe(
      v.string(),
      v.check(
        (text) => isExistingDate(text) && getAge(toIsoBirthDate(text)) <= MAXIMUM_AGE,
        t('auth.fields.birthDateInvalid', { format: getBirthDateFormat(t) }),
      ),
      v.check(
        (text) => toIsoBirthDate(text) <= getServerDate(),
        t('auth.fields.birthDateInFuture'),
      ),
    ),
    smsCode: v.pipe(v.string(), v.length(SMS_CODE_LENGTH, t('auth.fields.smsCodeIncomplete'))),
    analysisConsent: v.pipe(
      v.boolean(),
      v.check((isChecked) => isChecked, t('auth.clinicCode.analysisConsentRequired')),
    ),
    consent: v.pipe(
      v.boolean(),
      v.check((isChecked) => isChecked, t('auth.fields.consentRequired')),
    ),
  };
}
