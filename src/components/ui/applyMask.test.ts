import { expect, it } from '@jest/globals';
import { applyMask } from './applyMask';

const toRules = (template: string) => ({
  mask: [...template].map((symbol) => (symbol === '0' ? /\d/ : symbol)),
  normalizeText: (text: string) => text,
});

it.each([
  ['00:00', '14:00', ['1:00', '15:00']],
  ['00:00', '14:00', ['154:00', '15:00']],
  ['00:00', '14:00', ['1154:00']],
  ['00:00', '14:00', ['4:00', ':00', '9:00']],
  ['00/00/0000', '20/03/1995', ['20/0/1995', '20/04/1995']],
  ['00/00/0000', '20/03/1995', ['2/03/1995', '2/03/199', '2/03/1996']],
  ['(00) 00000-0000', '(11) 91234-5678', ['(1) 91234-5678', '(21) 91234-5678']],
])('with the mask %s, keeps each mid-text edit of %s in %j', (template, initialText, edits) => {
  const previousTexts = [initialText, ...edits];

  expect(
    edits.map((text, index) => applyMask(text, previousTexts[index], toRules(template))),
  ).toEqual(edits);
});

it.each([
  ['14', '143', '14:3'],
  ['14:', '14', '14'],
  ['14:30', '14:305', '14:30'],
  ['09:00', '1400', '14:00'],
])('masks typing at the end or pasting: %j to %j gives %j', (previousText, text, expected) => {
  expect(applyMask(text, previousText, toRules('00:00'))).toBe(expected);
});
