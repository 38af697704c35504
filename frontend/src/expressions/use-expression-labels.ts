import { useTranslation } from 'react-i18next';

import { getTones } from './emoji/skin-tones';
import { isTextExpression, type Expression } from './expression';

type ExpressionLabels = {
  /** What a screen reader says. */
  getLabel(expression: Expression): string;
  /** A short name for headings, or undefined when there is none in the interface language. */
  getName(expression: Expression): string | undefined;
};

/** The names of emoji and art are English. In other languages, the screen reader gets the emoji and names it itself. */
export function useExpressionLabels(): ExpressionLabels {
  const { t, i18n } = useTranslation('expressions');
  const isEnglish = i18n.language === 'en';
  return {
    getLabel(expression) {
      if (expression.type === 'art' && !isEnglish) {
        return expression.kind === 'symbol' ? expression.text : `${t('types.art')}: ${expression.emoji}`;
      }
      if (expression.type !== 'emoji') return expression.label;
      if (!isEnglish) return expression.text;
      const tone = expression.personCount > 0 ? getTones(expression)[0] : 'none';
      return tone === 'none' ? expression.label : `${expression.label}, ${t(`tones.${tone}`)}`;
    },
    getName(expression) {
      if (isTextExpression(expression) && !isEnglish) return undefined;
      const name = 'item' in expression ? expression.item.title : expression.label;
      return name.charAt(0).toUpperCase() + name.slice(1);
    },
  };
}
