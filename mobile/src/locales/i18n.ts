import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { ENGLISH_STRINGS } from './en';

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: ENGLISH_STRINGS } },
  // React Native renders text, not HTML, so an escaped value would show its entities.
  interpolation: { escapeValue: false },
});
