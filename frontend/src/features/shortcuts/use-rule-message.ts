import { useTranslation } from 'react-i18next';

import { LIMITS, type RuleName } from './saved-text-rules';

/** Returns a function that explains a failed rule, given the message of its form error. */
export function useRuleMessage(): (ruleName: string | undefined) => string | undefined {
  const { t } = useTranslation('shortcuts');
  return (ruleName) => ruleName && t(`rules.${ruleName as RuleName}`, LIMITS);
}
