import type { TFunction } from 'i18next';
import * as z from 'zod/mini';
import { normalizePhone } from '@/formatting/phone';
import { getAge, getServerDate } from '../age';
import { isExistingDate, isMonthFirst, toIsoBirthDate } from './birthDateText';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
export const SMS_CODE_LENGTH = 6;
const MAXIMUM_AGE = 120;

export function getBirthDateFormat(t: TFunction): string {
  return t(isMonthFirst() ? 'auth.fields.monthFirstFormat' : 'auth.fields.dayFirstFormat');
}

/** The rules of the fields that several account forms share, with translated messages. */
export function createFieldSchemas(t: TFunction) {
  const maxPasswordLength = z.maxLength(
    MAX_PASSWORD_LENGTH,
    t('auth.fields.passwordTooLong', { count: MAX_PASSWORD_LENGTH }),
  );
  return {
    phone: z
      .string()
      .check(z.refine((text) => normalizePhone(text) !== undefined, t('auth.fields.phoneInvalid'))),
    currentPassword: z
      .string()
      .check(z.minLength(1, t('auth.fields.passwordRequired')), maxPasswordLength),
    newPassword: z
      .string()
      .check(
        z.minLength(
          MIN_PASSWORD_LENGTH,
          t('auth.fields.passwordTooShort', { count: MIN_PASSWORD_LENGTH }),
        ),
        maxPasswordLength,
      ),
    birthDate: z.string().check(
      z.refine(
        (text) => isExistingDate(text) && getAge(toIsoBirthDate(text)) <= MAXIMUM_AGE,
        t('auth.fields.birthDateInvalid', { format: getBirthDateFormat(t) }),
      ),
      z.refine(
        (text) => toIsoBirthDate(text) <= getServerDate(),
        t('auth.fields.birthDateInFuture'),
      ),
    ),
    smsCode: z.string().check(z.length(SMS_CODE_LENGTH, t('auth.fields.smsCodeIncomplete'))),
    consent: z.boolean().check(z.refine(Boolean, t('auth.fields.consentRequired'))),
  };
}
