import { describe, expect, it } from 'vitest';
import { APPOINTMENT_STATUSES, findTransitionError } from './transitions.js';

const OK = undefined;
const INVALID = 'invalid_transition';
const DENIED = 'professional_only';
const EARLY = 'visit_not_started';
const LATE = 'visit_started';

function listErrors(transition) {
  return APPOINTMENT_STATUSES.map((to) => findTransitionError({ ...transition, to }));
}

// Each row lists the results in the order of APPOINTMENT_STATUSES.
describe('findTransitionError', () => {
  it.each([
    ['pending', false, [INVALID, INVALID, OK, OK, OK, INVALID, INVALID]],
    ['confirmed', false, [INVALID, INVALID, INVALID, INVALID, OK, EARLY, EARLY]],
    ['confirmed', true, [INVALID, INVALID, INVALID, INVALID, LATE, OK, OK]],
  ])(
    'checks the professional on a %s appointment with hasStarted %s',
    (from, hasStarted, expected) => {
      expect(listErrors({ from, party: 'professional', hasStarted })).toEqual(expected);
    },
  );

  it.each([
    ['awaiting_guardian', false, [DENIED, DENIED, DENIED, DENIED, OK, DENIED, DENIED]],
    ['pending', false, [DENIED, DENIED, DENIED, DENIED, OK, DENIED, DENIED]],
    ['confirmed', false, [DENIED, DENIED, DENIED, DENIED, OK, DENIED, DENIED]],
    ['confirmed', true, [DENIED, DENIED, DENIED, DENIED, LATE, DENIED, DENIED]],
  ])('checks the patient on a %s appointment with hasStarted %s', (from, hasStarted, expected) => {
    expect(listErrors({ from, party: 'patient', hasStarted })).toEqual(expected);
  });

  it.each(['declined', 'cancelled', 'completed', 'no_show'])(
    'rejects every change from %s',
    (from) => {
      for (const party of ['patient', 'professional']) {
        expect(listErrors({ from, party, hasStarted: false })).not.toContain(OK);
        expect(listErrors({ from, party, hasStarted: true })).not.toContain(OK);
      }
    },
  );
});
