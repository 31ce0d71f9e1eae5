import { describe, expect, it } from '@jest/globals';
import { createConcern } from '@test/analyses';
import { getAffectedZones } from './concerns';

describe('getAffectedZones', () => {
  it('omits a zone below 60% of the highest intensity', () => {
    const zones = [
      { zone: 'forehead', intensity: 10 },
      { zone: 'chin', intensity: 60 },
    ];

    expect(getAffectedZones(createConcern({ zones }))).toMatchObject([{ zone: 'chin' }]);
  });
});
