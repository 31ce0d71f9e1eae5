// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { i18nOptions, type Language } from './resources';

const LANGUAGE_KEY = 'language';

function getDeviceLanguage(): Language {
  const locale = getLocales().find(({ languageCode }) => ['pt', 'en'].includes(languageCode ?? ''));
  return locale?.languageCode === 'en' ? 'en' : 'pt-BR';
}

void i18next.use(initReactI18next).init({ ...i18nOptions, lng: getDeviceLanguage() });

export function getLanguage(): Language {
  return i18next.language === 'en' ? 'en' : 'pt-BR';
}

/** Overrides the device language, on this launch and later ones. */
export async function setLanguage(language: Language): Promise<void> {
  await i18next.changeLanguage(language);
  await AsyncStorage.setItem(LANGUAGE_KEY, language);
}

export async function restoreLanguage(): Promise<void> {
  const language = await AsyncStorage.getItem(LANGUAGE_KEY);
  if (language) await i18next.changeLanguage(language);
}
