import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { composeSms } from './compose-sms.js';

/** The default alphabet of 3GPP TS 23.038, without the escape to its extension table. */
const GSM_ALPHABET =
  '@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&\'()*+,-./0123456789:;<=>?' +
  '¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà';

const renderCancellation = (name) => `Viço: sua consulta com ${name} foi cancelada.`;

describe('composeSms', () => {
  it.each([
    ['Viço: não, você é às 9h', 'Vico: nao, voce é às 9h'],
    ['D’Ávila — “São João”', 'D\'Avila - "Sao Joao"'],
    ['Jose\u0301', 'José'],
    ['山田 Наталья', "ShanTian Natal'ya"],
    ['linha\nnova', 'linha nova'],
  ])('converts %j to %j', (text, expectedText) => {
    expect(composeSms(() => text)).toBe(expectedText);
  });

  it('drops whole words from the end of a long name', () => {
    const text = composeSms(renderCancellation, `Dra. Ana ${'Albuquerque '.repeat(20)}`);

    expect(text).toMatch(/com Dra\. Ana( Albuquerque)+ foi cancelada\.$/);
  });

  it('shortens only the longer of two names', () => {
    const text = composeSms((first, second) => `${first}: ${second}`, 'Ana Lima', 'x '.repeat(99));

    expect(text).toMatch(/^Ana Lima: x/);
  });

  it('throws when the text is too long without its names', () => {
    expect(() => composeSms((name) => name + 'x'.repeat(161), 'Ana')).toThrow('161 characters');
  });

  it('returns one GSM-7 segment with the whole template for any name', () => {
    const names = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });
    const property = fc.property(names, (name) => {
      const text = composeSms(renderCancellation, name);

      expect(text.length).toBeLessThanOrEqual(160);
      expect([...text].filter((character) => !GSM_ALPHABET.includes(character))).toEqual([]);
      expect(text).toMatch(/^Vico: sua consulta com .* foi cancelada\.$/);
    });
    fc.assert(property, { seed: 1 });
  });
});
