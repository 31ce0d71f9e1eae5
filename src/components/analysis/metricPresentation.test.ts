import { describe, expect, it } from '@jest/globals';
import { t } from 'i18next';
import { formatMetricList } from './metricPresentation';

describe('formatMetricList', () => {
  it.each([
    [['acne'], 'cravos e espinhas'],
    [['acne', 'redness'], 'cravos, espinhas e vermelhidão'],
    [['redness', 'acne'], 'vermelhidão, cravos e espinhas'],
  ])('joins %j with one conjunction', (keys, expectedText) => {
    expect(formatMetricList(t, keys)).toBe(expectedText);
  });
});
