import { describe, expect, it, jest } from '@jest/globals';
import { getLocales, type Locale } from 'expo-localization';
import { setLanguage } from '@/locales/i18n';
import { isExistingDate, normalizeDateText, toIsoBirthDate } from './birthDateText';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => []) }));

describe('toIsoBirthDate', () => {
  it.each<['pt-BR' | 'en', string, string]>([
    ['pt-BR', 'pt-BR', '1995-04-03'],
    ['pt-BR', 'en-US', '1995-04-03'],
    ['en', 'en-US', '1995-03-04'],
    ['en', 'en-GB', '1995-04-03'],
    ['en', 'pt-BR', '1995-04-03'],
  ])('in %s on a device set to %s reads 03/04/1995 as %s', async (language, tag, expected) => {
    const locale = { languageTag: tag, languageCode: tag.slice(0, 2) } as Locale;
    jest.mocked(getLocales).mockReturnValue([locale]);
    await setLanguage(language);

    expect(toIsoBirthDate('03/04/1995')).toBe(expected);
  });
});

describe('isExistingDate', () => {
  it.each([
    ['29/02/2012', true],
    ['29/02/2011', false],
    ['31/04/1995', false],
    ['20/13/1995', false],
    ['20/03/0095', false],
    ['20/03/95', false],
  ])('for %s returns %s', (text, expected) => {
    expect(isExistingDate(text)).toBe(expected);
  });
});

describe('normalizeDateText', () => {
  it.each([
    ['1995-03-20', '20/03/1995'],
    ['2/3/1995', '02/03/1995'],
    ['20.3.1995', '20.03.1995'],
  ])('rewrites the pasted %s as %s', (text, expected) => {
    expect(normalizeDateText(text, '')).toBe(expected);
  });

  it('does not pad a part whose digit was just deleted', () => {
    expect(normalizeDateText('2/03/1995', '20/03/1995')).toBe('2/03/1995');
  });
});
