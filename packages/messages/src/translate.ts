// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance, type TFunction } from 'i18next';
import { en } from './en';

/** By namespace. The console's entry adds its own. */
export interface Catalogues {
  translation: typeof en;
}

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: Catalogues;
  }
}

export const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Messages only ever become text nodes or plain text, where escaping would show as noise.
  interpolation: { escapeValue: false },
});

export const t: TFunction = i18n.t;

/** For numbers and dates. */
export const locale = 'en-IN';
