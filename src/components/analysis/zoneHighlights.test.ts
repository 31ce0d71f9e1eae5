import { describe, expect, it } from '@jest/globals';
import { createConcern } from '@test/analyses';
import { concernColors } from '@/theme';
import { getZoneHighlights } from './zoneHighlights';

describe('getZoneHighlights', () => {
  it('omits a zone below 60% of the highest intensity', () => {
    const concern = createConcern({
      zones: [
        { zone: 'forehead', intensity: 10 },
        { zone: 'chin', intensity: 60 },
      ],
    });

    expect(getZoneHighlights([concern])).toMatchObject([{ zone: 'chin' }]);
  });

  it('colours a shared zone by its most intense concern', () => {
    const highlights = getZoneHighlights([
      createConcern({ key: 'acne', zones: [{ zone: 'nose', intensity: 30 }] }),
      createConcern({ key: 'pores', zones: [{ zone: 'nose', intensity: 50 }] }),
    ]);

    expect(highlights).toMatchObject([{ zone: 'nose', color: concernColors.pores }]);
  });

  it('highlights nothing for a concern without zones', () => {
    expect(getZoneHighlights([createConcern({ zones: [] })])).toEqual([]);
  });
});
