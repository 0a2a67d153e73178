import { en } from './en';
import { es } from './es';
import { zh } from './zh';

export const resources = {
  en: { translation: en },
  es: { translation: es },
  zh: { translation: zh },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}
