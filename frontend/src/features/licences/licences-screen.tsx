import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/shared/ui/app-text';
import { ListGroup } from '@/shared/ui/list-group';
import { ListRow } from '@/shared/ui/list-row';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/screen-header';

import { ARTWORK_CREDITS, type Credit, FONT_CREDITS, listLanguageDataCredits } from './credits';

function renderCredit({ name, license, credit }: Credit): ReactElement {
  return <ListRow key={name + license} title={name} subtitle={`${credit}\n${license}`} />;
}

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation('licences');
  const [languageDataCredits] = useState(listLanguageDataCredits);
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <AppText color="secondaryText">{t('introduction')}</AppText>
      <ListGroup title={t('artwork')}>{ARTWORK_CREDITS.map(renderCredit)}</ListGroup>
      <ListGroup title={t('languageData')} footer={t('languageDataNote')}>
        {languageDataCredits.map(renderCredit)}
      </ListGroup>
      <ListGroup title={t('fonts')}>{FONT_CREDITS.map(renderCredit)}</ListGroup>
    </Screen>
  );
}
