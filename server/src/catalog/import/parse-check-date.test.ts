import { beforeEach, expect, it } from 'vitest';
import { setCurrentTime } from '../../../test/support/test-server.js';
import { parseCheckDate } from './parse-check-date.js';

beforeEach(() => setCurrentTime('2027-02-10T12:00:00Z'));

it.each([
  ['31/01/2027', '2027-01-31T03:00:00.000Z'],
  ['2027-01-31', '2027-01-31T03:00:00.000Z'],
  ['31/jan/27', '2027-01-31T03:00:00.000Z'],
  ['18 de março de 2026', '2026-03-18T03:00:00.000Z'],
  ['18 Aug 2026', '2026-08-18T03:00:00.000Z'],
  ['46418', '2027-01-31T03:00:00.000Z'],
  ['1/2/27', '2027-02-01T03:00:00.000Z'],
  ['31/01/2027 14:30', '2027-01-31T17:30:00.000Z'],
  ['2027-01-31T14:30:15', '2027-01-31T17:30:15.000Z'],
  ['2027-01-31T14:30:00Z', '2027-01-31T14:30:00.000Z'],
  ['2027-01-31T14:30:00-04:00', '2027-01-31T18:30:00.000Z'],
])('reads %s', (text, value) => {
  expect(parseCheckDate(text)).toEqual({ value });
});

it.each([
  ['01/31/2027', 'existing date'],
  ['29/02/2026', 'existing date'],
  ['ontem', 'existing date'],
  ['18 foo 2026', 'existing date'],
  ['01/03/2027', 'in the future'],
])('rejects %s and names the cause', (text, cause) => {
  expect(parseCheckDate(text)).toMatchObject({
    error: { message: expect.stringContaining(cause) },
  });
});
