import { expect, it } from 'vitest';
import { LANGUAGES } from '../../common/language.js';
import { composeSms } from '../../sms/compose-sms.js';
import { FAMILY_SMS_TEXTS } from './family-sms-texts.js';

it.each(LANGUAGES)('fits every text in %s into one segment, with nothing shortened', (language) => {
  const { describeMinor, guardian, minor } = FAMILY_SMS_TEXTS[language];
  const texts = [
    ...Object.values(guardian).map((render) => render(describeMinor('5678'))),
    ...Object.values(minor),
  ];

  for (const text of texts) expect(() => composeSms(() => `Viço: ${text}`), text).not.toThrow();
});
