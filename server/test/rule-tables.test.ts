import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { guardianRequestSchema } from '../src/accounts/guardians/guardians.schema.js';
import { getGuardianMode } from '../src/accounts/users/account-status.js';
import { getAge } from '../src/accounts/users/age.js';
import { newPasswordSchema } from '../src/accounts/users/field.schemas.js';
import { normalizePhone } from '../src/accounts/users/phone.js';
import { newAppointmentSchema } from '../src/booking/appointments/appointments.schema.js';
import { practiceChangesSchema } from '../src/booking/professionals/professionals.schema.js';
import { newReviewSchema } from '../src/booking/reviews/reviews.schema.js';
import { cityQuerySchema } from '../src/cities/cities.schema.js';
import { minorChangesSchema } from '../src/family/family.schema.js';
import { productDescriptionSchema } from '../src/routines/owned-products/owned-products.schema.js';
import { getStepDate, isScheduledOn } from '../src/routines/step-schedules.js';
import { setCurrentTime } from './support/test-server.js';

/** The app tests its own implementation of each rule against the same file. */
function readRuleTable(name: string) {
  const url = new URL(`../../test/rule-tables/${name}.json`, import.meta.url);
  return JSON.parse(readFileSync(url, 'utf8'));
}

describe('getAge', () => {
  it.each(readRuleTable('age'))('returns $age on $name', ({ birthDate, now, age }) => {
    setCurrentTime(now);

    expect(getAge(birthDate)).toBe(age);
  });
});

describe('getGuardianMode', () => {
  it.each(readRuleTable('guardian-mode'))('returns $mode at age $age', ({ age, mode }) => {
    expect(getGuardianMode(age)).toBe(mode);
  });
});

describe('normalizePhone', () => {
  it.each(readRuleTable('phone'))('returns $phone for $text', ({ text, phone }) => {
    expect(normalizePhone(text) ?? null).toBe(phone);
  });
});

describe('getStepDate', () => {
  it.each(readRuleTable('step-date'))(
    'returns $date for $period at $now',
    ({ period, now, timeZone, date }) => {
      expect(getStepDate(period, new Date(now), timeZone)).toBe(date);
    },
  );
});

describe('isScheduledOn', () => {
  it.each(readRuleTable('step-weekdays'))(
    'returns $isScheduled for $weekdays on $date',
    ({ weekdays, date, isScheduled }) => {
      expect(isScheduledOn({ weekdays }, date)).toBe(isScheduled);
    },
  );
});

describe('text limits', () => {
  const schemasByField = {
    password: newPasswordSchema,
    guardianName: guardianRequestSchema.shape.name,
    nickname: minorChangesSchema.shape.nickname,
    patientName: newAppointmentSchema.shape.patientName,
    appointmentNote: newAppointmentSchema.shape.note,
    reviewText: newReviewSchema.shape.text,
    streetAddress: practiceChangesSchema.shape.streetAddress,
    biography: practiceChangesSchema.shape.biography,
    practiceLabel: practiceChangesSchema.shape.focusAreas.unwrap().element,
    ownedProductName: productDescriptionSchema.shape.name,
    ingredientList: productDescriptionSchema.shape.ingredients,
    // The app has one search field, and the city search has the lowest limit.
    searchQuery: cityQuerySchema.shape.query,
  };

  it.each(Object.entries(readRuleTable('text-limits')))(
    'accepts %s only within %j',
    (field, { minLength, maxLength }) => {
      const lengths = Array.from({ length: maxLength + 2 }, (_, length) => length);

      const acceptedLengths = lengths.filter(
        (length) => schemasByField[field].safeParse('a'.repeat(length)).success,
      );

      expect(acceptedLengths).toEqual(lengths.slice(minLength, maxLength + 1));
    },
  );
});
