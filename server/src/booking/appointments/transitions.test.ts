import { describe, expect, it } from 'vitest';
import { APPOINTMENT_STATUSES, findTransitionError } from './transitions.js';

const OK = undefined;
const INVALID = 'invalid_transition';
const FORBIDDEN = 'professional_only';
const EARLY = 'visit_not_started';

function listErrors(transition) {
  return APPOINTMENT_STATUSES.map((to) => findTransitionError({ ...transition, to }));
}

// Each row lists the result for the new statuses pending, confirmed, declined, cancelled, completed.
describe('findTransitionError', () => {
  it.each([
    ['pending', [INVALID, OK, OK, OK, INVALID]],
    ['confirmed', [INVALID, INVALID, INVALID, OK, EARLY]],
    ['declined', [INVALID, INVALID, INVALID, INVALID, INVALID]],
    ['cancelled', [INVALID, INVALID, INVALID, INVALID, INVALID]],
  ])('checks the professional on a %s appointment before its start', (from, expectedErrors) => {
    expect(listErrors({ from, party: 'professional', hasStarted: false })).toEqual(expectedErrors);
  });

  it.each([
    ['confirmed', [INVALID, INVALID, INVALID, OK, OK]],
    ['declined', [INVALID, INVALID, INVALID, INVALID, INVALID]],
    ['cancelled', [INVALID, INVALID, INVALID, INVALID, INVALID]],
    ['completed', [INVALID, INVALID, INVALID, INVALID, INVALID]],
  ])('checks the professional on a %s appointment after its start', (from, expectedErrors) => {
    expect(listErrors({ from, party: 'professional', hasStarted: true })).toEqual(expectedErrors);
  });

  it.each([
    ['pending', false, [FORBIDDEN, FORBIDDEN, FORBIDDEN, OK, FORBIDDEN]],
    ['confirmed', false, [FORBIDDEN, FORBIDDEN, FORBIDDEN, OK, FORBIDDEN]],
    ['confirmed', true, [FORBIDDEN, FORBIDDEN, FORBIDDEN, OK, FORBIDDEN]],
    ['declined', false, [FORBIDDEN, FORBIDDEN, FORBIDDEN, INVALID, FORBIDDEN]],
    ['cancelled', false, [FORBIDDEN, FORBIDDEN, FORBIDDEN, INVALID, FORBIDDEN]],
    ['completed', true, [FORBIDDEN, FORBIDDEN, FORBIDDEN, INVALID, FORBIDDEN]],
  ])(
    'checks the patient on a %s appointment with hasStarted %s',
    (from, hasStarted, expectedErrors) => {
      expect(listErrors({ from, party: 'patient', hasStarted })).toEqual(expectedErrors);
    },
  );
});
