import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PanelBackspaceButton } from '../panels/panel-backspace-button';
import { PanelFrame } from '../panels/panel-frame';
import type { PanelProps } from '../panels/panel-props';

export function ExpressionPanel(_size: PanelProps): ReactElement {
  const { t } = useTranslation('keyboard');
  return (
    <PanelFrame title={t('tools.expressions')} action={<PanelBackspaceButton />}>
      {null}
    </PanelFrame>
  );
}
