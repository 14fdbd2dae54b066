import type { ENGLISH_STRINGS } from '../locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof ENGLISH_STRINGS };
  }
}
