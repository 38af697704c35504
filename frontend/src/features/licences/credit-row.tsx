import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ListRow } from '@/shared/ui/list-row';
import { isolateDirection } from '@/shared/ui/text-direction';
import { useShowToast } from '@/shared/ui/toast';

import { type Credit, getLicenseUrl } from './credits';

/** Opens the licence's text in the browser. `usage` says where the work is used. */
export function CreditRow({ name, credit, license, usage }: Credit & { usage?: string }): ReactElement {
  const { t } = useTranslation('licences');
  const showToast = useShowToast();
  const url = getLicenseUrl(license);
  const subtitle = `${isolateDirection(credit)}\n${isolateDirection(license)}${usage ? ` · ${usage}` : ''}`;
  if (!url) return <ListRow title={name} subtitle={subtitle} />;
  return (
    <ListRow
      title={name}
      subtitle={subtitle}
      onPress={() =>
        Linking.openURL(url).catch(() => showToast({ message: t('openFailed', { url }), isError: true }))
      }
    />
  );
}
