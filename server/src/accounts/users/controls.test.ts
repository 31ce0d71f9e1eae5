import { describe, expect, it } from 'vitest';
import { getControls } from './controls.js';

const UNLINKED = { guardianUserId: null };
const LINKED = {
  guardianUserId: 'guardian',
  areStoreLinksAllowed: null,
  dailyLimitMinutes: null,
  isAnalysisAllowed: true,
};
const STRICT = {
  ...LINKED,
  areStoreLinksAllowed: false,
  dailyLimitMinutes: 30,
  isAnalysisAllowed: false,
};

describe('getControls', () => {
  it.each([
    // age, record, needsApproval, areStoreLinksAllowed, dailyLimitMinutes, isAnalysisAllowed
    [13, null, true, false, null, true],
    [15, UNLINKED, true, false, null, true],
    [15, LINKED, true, false, null, true],
    [15, { ...LINKED, areStoreLinksAllowed: true }, true, true, null, true],
    [15, STRICT, true, false, 30, false],
    [16, UNLINKED, false, true, null, true],
    [16, LINKED, false, true, null, true],
    [17, STRICT, false, false, 30, true],
    [17, { ...STRICT, guardianUserId: null }, false, true, null, true],
    [18, STRICT, false, true, null, true],
  ])('at age %i with the record %j', (age, record, ...expected) => {
    const controls = getControls(age, record);

    expect([
      controls.needsApproval,
      controls.areStoreLinksAllowed,
      controls.dailyLimitMinutes,
      controls.isAnalysisAllowed,
    ]).toEqual(expected);
  });
});
