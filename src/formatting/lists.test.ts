import { describe, expect, it } from '@jest/globals';
import { t } from 'i18next';
import { formatList } from './lists';

describe('formatList', () => {
  it.each([
    [['seg'], 'and', 'seg'],
    [['seg', 'qua', 'sex'], 'and', 'seg, qua e sex'],
    [['glicerina', 'ceramidas', 'pantenol'], 'or', 'glicerina, ceramidas ou pantenol'],
  ])('joins %j with %j', (items, conjunction, expectedText) => {
    expect(formatList(t, items, conjunction)).toBe(expectedText);
  });
});
