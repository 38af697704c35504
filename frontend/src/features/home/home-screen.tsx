import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/shared/ui/screen';
import { SectionTitle } from '@/shared/ui/section-title';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <SectionTitle title={t('tabs.home')} />
    </Screen>
  );
}
