import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequireSignIn } from '@/api/api-hooks';
import { Banner } from '@/shared/ui/banner';

export function SignInBanner(): ReactElement {
  const { t } = useTranslation('help');
  const requireSignIn = useRequireSignIn();
  return (
    <Banner message={t('signIn.message')} action={{ label: t('signIn.action'), onPress: requireSignIn }} />
  );
}
