import { describe, expect, it } from '@jest/globals';
import openApiDocument from '../../server/openapi.json';
import { en } from './en';
import { ptBR } from './pt-BR';
import { i18nOptions } from './resources';

const DIAGNOSIS_TERMS = {
  'pt-BR': [
    'diagn[oó]stic\\p{L}*',
    'trat(a|am|e|ar|ando|ad[oa]s?|amentos?)',
    'cur(a|as|am|ar|ad[oa]s?)',
    'prescr[ie]\\p{L}*',
    'doenças?',
    'les(ão|ões)',
    'sintomas?',
    'gravidades?',
    'melasmas?',
    'rosáceas?',
    'dermatites?',
    'eczemas?',
    'psoríases?',
    'câncer(es)?',
  ],
  en: [
    'diagnos\\p{L}*',
    'treat(s|ed|ing|ments?)?',
    'cur(es?|ed|ing)',
    'prescri\\p{L}*',
    'diseases?',
    'lesions?',
    'symptoms?',
    'severit(y|ies)',
    'rosacea',
    'dermatitis',
    'psoriasis',
    'cancers?',
  ],
};

// `\b` matches only ASCII letters, so it would end a word at an accent.
const DIAGNOSIS_TERM = new RegExp(
  `(?<!\\p{L})(${Object.values(DIAGNOSIS_TERMS).flat().join('|')})(?!\\p{L})`,
  'iu',
);
const PLACEHOLDER = /\{\{.*?\}\}/g;

/** Returns `[dotted key, text]` for every string in `resource`. */
function listTexts(resource: object, keyPrefix = ''): [string, string][] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${keyPrefix}${key}`, value] as [string, string]]
      : listTexts(value, `${keyPrefix}${key}.`),
  );
}

function listKeys(resource: object): string[] {
  return listTexts(resource)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(resource: object) {
  return Object.fromEntries(
    listTexts(resource).map(([key, text]) => [key, new Set(text.match(PLACEHOLDER))]),
  );
}

/** `@FailsWith` writes a status's error codes into the description of its response. */
function listDocumentedErrorCodes(): string[] {
  type Operation = { responses: Record<string, { description?: string }> };
  const paths: Record<string, Record<string, Operation>> = openApiDocument.paths;
  return Object.values(paths)
    .flatMap((operations) => Object.values(operations))
    .flatMap(({ responses }) => Object.entries(responses))
    .filter(([status]) => Number(status) >= 400)
    .flatMap(([, { description = '' }]) => description.split(', '));
}

describe('locales', () => {
  it('have the same keys', () => {
    expect(listKeys(en)).toEqual(listKeys(ptBR));
  });

  it('have the same placeholders under each key', () => {
    expect(getPlaceholdersByKey(en)).toEqual(getPlaceholdersByKey(ptBR));
  });
});

describe('the diagnosis term pattern', () => {
  it.each(['Um Diagnóstico', 'duas lesões', 'ajuda a tratar', 'It treats spots'])(
    'matches %j',
    (text) => {
      expect(text).toMatch(DIAGNOSIS_TERM);
    },
  );

  it.each(['procura', 'pele escura', 'hidratar', 'gravidez', 'secure'])('ignores %j', (text) => {
    expect(text).not.toMatch(DIAGNOSIS_TERM);
  });
});

describe.each([
  ['pt-BR', ptBR],
  ['en', en],
] as const)('the %s locale', (language, resource) => {
  it('uses no diagnosis term outside the disclaimer', () => {
    const violations = listTexts(resource).filter(
      ([key, text]) =>
        !/disclaimer/i.test(key) && DIAGNOSIS_TERM.test(text.replace(PLACEHOLDER, '')),
    );

    expect(violations).toEqual([]);
  });

  it('has a text for every error code in the OpenAPI file', () => {
    const { apiErrors } = i18nOptions.resources[language].translation;
    const errorCodes = listDocumentedErrorCodes();

    expect(errorCodes).toContain('unknown_city');
    expect(errorCodes.filter((errorCode) => !apiErrors[errorCode])).toEqual([]);
  });
});
