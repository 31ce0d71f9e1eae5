import { expect, it } from '@jest/globals';
import textLimits from '@test/rule-tables/text-limits.json';
import { TEXT_LIMITS } from './textLimits';

it('has the limits of the table that the server is tested against', () => {
  expect(TEXT_LIMITS).toEqual(textLimits);
});
