import { describe, expect, it } from '@jest/globals';
import phoneCases from '@test/rule-tables/phone.json';
import { normalizePhone } from './phone';

describe('normalizePhone', () => {
  it.each(phoneCases)('for "$text" returns $phone', ({ text, phone }) => {
    expect(normalizePhone(text) ?? null).toBe(phone);
  });
});
