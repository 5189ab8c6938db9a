import { createInstance } from 'i18next';
import fa from './fa.json';
import { formatNumber } from './numbers';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof fa };
  }
}

const i18n = createInstance();

// No message takes a `count` option, because it needs Intl.PluralRules, which Hermes lacks.
i18n.init({
  lng: 'fa',
  resources: { fa: { translation: fa } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
i18n.services.formatter?.add('digits', formatNumber);

/** The app has one language, so components call `t` directly and subscribe to nothing. */
export const t = i18n.t;
