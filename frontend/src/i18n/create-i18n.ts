// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n, type Resource } from 'i18next';

import { getNumberLocale } from './number-locale';

const FALLBACK_LANGUAGE = 'en';

/** Creates an instance in the first of the device's `locales` that `resources` has. */
export function createI18n(resources: Resource, locales: readonly string[]): i18n {
  const language = locales.map((locale) => locale.split('-')[0]).find((code) => code in resources);
  const instance = createInstance();
  void instance.init({
    resources,
    lng: language ?? FALLBACK_LANGUAGE,
    fallbackLng: FALLBACK_LANGUAGE,
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  instance.services.formatter?.addCached(
    'number',
    () => new Intl.NumberFormat(getNumberLocale(instance.language)).format,
  );
  return instance;
}
