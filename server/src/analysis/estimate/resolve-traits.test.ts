import { describe, expect, it } from 'vitest';
import { resolveTraits } from './resolve-traits.js';

const NEW_GUESS = { skinType: 'normal', tone: 1 };

function createAnalysis(createdAt, traitSource, tone) {
  const source = traitSource === 'clinic' ? 'clinic' : 'app';
  const sources = { skinTypeSource: traitSource, toneSource: traitSource };
  return { createdAt, source, skinType: 'oily', tone, ...sources };
}

function createAnswers(answeredAt, tone) {
  return { answeredAt, tone, skinType: null, baseSkinType: null };
}

describe('resolveTraits', () => {
  it.each([
    ['the new guess without any other source', null, [], 1, 'photo'],
    [
      'an earlier guess over the new one',
      null,
      [createAnalysis('2026-01', 'photo', 2)],
      2,
      'photo',
    ],
    [
      'answers over a later guess',
      createAnswers('2026-01', 3),
      [createAnalysis('2026-02', 'photo', 2)],
      3,
      'answers',
    ],
    [
      'a clinic analysis over earlier answers',
      createAnswers('2026-01', 3),
      [createAnalysis('2026-02', 'clinic', 4)],
      4,
      'clinic',
    ],
    [
      'answers over an earlier clinic analysis',
      createAnswers('2026-03', 3),
      [createAnalysis('2026-02', 'clinic', 4)],
      3,
      'answers',
    ],
    [
      'the new guess over answers that were since removed',
      null,
      [createAnalysis('2026-01', 'answers', 3)],
      1,
      'photo',
    ],
  ])('returns %s', (_description, answers, analyses, tone, toneSource) => {
    expect(resolveTraits(answers, analyses, NEW_GUESS)).toMatchObject({ tone, toneSource });
  });

  it('keeps the guess for a skipped question', () => {
    const analyses = [createAnalysis('2026-01', 'photo', 2)];

    expect(resolveTraits(createAnswers('2026-02', 5), analyses, NEW_GUESS)).toEqual({
      skinType: 'oily',
      skinTypeSource: 'photo',
      tone: 5,
      toneSource: 'answers',
    });
  });
});
