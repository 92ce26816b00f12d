import type { TFunction } from 'i18next';
import { en } from './en/console';
import { i18n } from './translate';

declare module './translate' {
  interface Catalogues {
    console: typeof en;
  }
}

i18n.addResourceBundle('en', 'console', en);

/** The staff console's words. They have an entry of their own, which keeps them out of the phone's bundle. */
export const tc: TFunction<'console'> = i18n.getFixedT(null, 'console');
