import { useTranslation } from 'react-i18next';

import { getNumberLocale } from '@/i18n/number-locale';

type NumberFormats = {
  formatRating(ratingAvg: number): string;
  /** Abbreviates thousands and millions. Hermes on iOS lacks `Intl`'s compact notation. */
  formatCount(count: number): string;
};

export function useNumberFormats(): NumberFormats {
  const { t, i18n } = useTranslation('market');
  const formatDecimal = (value: number, minimumFractionDigits: number) =>
    value.toLocaleString(getNumberLocale(i18n.language), { minimumFractionDigits, maximumFractionDigits: 1 });
  return {
    formatRating: (ratingAvg) => formatDecimal(ratingAvg, 1),
    formatCount(count) {
      if (count >= 1e6) return t('millions', { value: formatDecimal(Math.floor(count / 1e5) / 10, 0) });
      if (count >= 1e3) return t('thousands', { value: formatDecimal(Math.floor(count / 100) / 10, 0) });
      return formatDecimal(count, 0);
    },
  };
}
