import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getAccountStatus } from './account-status.js';

const UNCONFIRMED = { phoneVerifiedAt: null };
const CONFIRMED = { phoneVerifiedAt: '2027-01-10T12:00:00.000Z' };

describe('getAccountStatus', () => {
  it.each([
    [15, null, 'pending_guardian'],
    [15, UNCONFIRMED, 'pending_guardian'],
    [15, CONFIRMED, 'active'],
    [16, null, 'pending_guardian'],
    [16, UNCONFIRMED, 'active'],
    [18, null, 'active'],
  ])('at age %i with the guardian %j is %s', (age, guardian, status) => {
    expect(getAccountStatus(age, guardian)).toBe(status);
  });

  it('keeps an active account active on its next birthday', () => {
    const property = fc.property(
      fc.integer({ min: 13, max: 20 }),
      fc.constantFrom(null, UNCONFIRMED, CONFIRMED),
      (age, guardian) => {
        fc.pre(getAccountStatus(age, guardian) === 'active');
        expect(getAccountStatus(age + 1, guardian)).toBe('active');
      },
    );

    fc.assert(property, { seed: 1 });
  });
});
