import type { InitOptions } from 'i18next';
import { en } from './en';
import { ptBR } from './pt-BR';

export type Language = 'pt-BR' | 'en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ptBR };
  }
}

/** Each feature declares its own error codes; `apiErrors` merges them for `useErrorMessage`. */
function withApiErrors(features: typeof ptBR | typeof en) {
  const errorSections = Object.values(features).map((feature) =>
    'errors' in feature ? feature.errors : {},
  );
  return { ...features, apiErrors: Object.assign({}, ...errorSections) };
}

export const i18nOptions = {
  resources: {
    'pt-BR': { translation: withApiErrors(ptBR) },
    en: { translation: withApiErrors(en) },
  },
  fallbackLng: 'pt-BR',
  initAsync: false,
  // React renders strings as text, so escaping would show entities.
  interpolation: { escapeValue: false },
} satisfies InitOptions;
