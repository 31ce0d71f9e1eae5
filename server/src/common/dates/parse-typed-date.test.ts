import { beforeEach, expect, it } from 'vitest';
import { setCurrentTime } from '../../../test/support/test-server.js';
import { parseTypedDate } from './parse-typed-date.js';

beforeEach(() => setCurrentTime('2027-01-10T12:00:00Z'));

it.each([
  '17/05/1990',
  '17/5/1990',
  '17/05/90',
  '17-05-1990',
  '17.05.1990',
  '17 05 1990',
  ' 17 / 05 / 1990 ',
  '17051990',
  '170590',
  '17 de maio de 1990',
  '17/mai/90',
  '1990-05-17',
])('reads "%s" as 17 May 1990', (text) => {
  expect(parseTypedDate(text)).toBe('1990-05-17');
});

it.each([
  ['01/02/10', '2010-02-01'],
  ['01/02/28', '1928-02-01'],
  ['1º de março de 2000', '2000-03-01'],
  ['29/02/2004', '2004-02-29'],
])('reads "%s" as %s', (text, expectedDate) => {
  expect(parseTypedDate(text)).toBe(expectedDate);
});

it.each([
  '',
  '05/17/1990',
  '31/04/1990',
  '29/02/2001',
  '1751990',
  '17/05',
  '17/05/199',
  '17/05/0190',
  'ontem',
])('rejects "%s"', (text) => {
  expect(parseTypedDate(text)).toBeUndefined();
});
