import { useTranslation } from 'react-i18next';

import type languageTexts from '@/i18n/locales/en/languages.json';

/**
 * Returns a function that names a language in the interface's language. Hermes has no `Intl.DisplayNames`, so the
 * names are adapted from Unicode CLDR.
 */
export function useLanguageName(): (code: string) => string {
  const { t } = useTranslation('languages');
  return (code) => t(`names.${code as keyof typeof languageTexts.names}`);
}
