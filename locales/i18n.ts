import { createInstance } from 'i18next';
import { MESSAGES } from './messages';
import { formatNumber } from './numbers';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof MESSAGES };
  }
}

const i18n = createInstance();

// No message takes a `count` option, because it needs Intl.PluralRules, which Hermes lacks.
i18n.init({
  lng: 'fa',
  resources: { fa: { translation: MESSAGES } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
i18n.services.formatter?.add('digits', formatNumber);

/** The app has one language, so components call `t` directly and subscribe to nothing. */
export const t = i18n.t;
