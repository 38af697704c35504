import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/shared/ui/app-text';

import { ColorField } from './color-field';
import type { PanelProps } from './panel-props';

export function AccentPanel({ theme, onChange }: PanelProps): ReactElement {
  const { t } = useTranslation('themes');
  return (
    <>
      <ColorField
        label={t('accent.color')}
        value={theme.accentColor}
        onChange={(accentColor) => onChange({ accentColor })}
      />
      <AppText variant="small" color="secondaryText">
        {t('accent.hint')}
      </AppText>
    </>
  );
}
