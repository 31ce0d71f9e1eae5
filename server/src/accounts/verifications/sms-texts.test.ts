import { expect, it } from 'vitest';
import { composeSms } from '../../sms/compose-sms.js';
import { SMS_TEXTS } from './sms-texts.js';

const cases = Object.entries(SMS_TEXTS).flatMap(([language, texts]) =>
  Object.entries(texts).map(([name, template]) => ({ language, name, template })),
);

it.each(cases)('fits $name in $language into one segment', ({ name, template }) => {
  const code = name === 'renderRecoveryCode' ? '123456789012' : '123456';
  const render = () => (typeof template === 'string' ? template : template(code, '5678', '4321'));

  expect(() => composeSms(render)).not.toThrow();
});
