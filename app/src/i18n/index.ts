import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { english } from './locales/en';
import { portuguese } from './locales/pt-BR';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof portuguese };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { 'pt-BR': { translation: portuguese }, en: { translation: english } },
  lng: 'pt-BR',
  fallbackLng: 'pt-BR',
  initAsync: false,
  // Strings end up in <Text>, which never reads markup.
  interpolation: { escapeValue: false },
});

export const currentLanguage = () => (i18n.language === 'en' ? 'en' : 'pt-BR');
