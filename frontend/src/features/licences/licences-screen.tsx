import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguageName } from '@/features/languages/use-language-name';
import { AppText } from '@/shared/ui/app-text';
import { ListGroup } from '@/shared/ui/list-group';
import { Panes } from '@/shared/ui/panes';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/screen-header';

import { CreditRow } from './credit-row';
import {
  ARTWORK_CREDITS,
  type Credit,
  FONT_CREDITS,
  type LanguageDataCredit,
  listLanguageDataCredits,
  RESEARCH_CREDITS,
} from './credits';

const MAX_NAMED_LANGUAGE_COUNT = 12;

function renderCredit(credit: Credit): ReactElement {
  return <CreditRow key={credit.name} {...credit} />;
}

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation('licences');
  const getLanguageName = useLanguageName();
  const [languageDataCredits] = useState(listLanguageDataCredits);

  function renderLanguageDataCredit(
    { languageCodes, ...credit }: LanguageDataCredit,
    index: number,
  ): ReactElement {
    const usage =
      languageCodes.size > MAX_NAMED_LANGUAGE_COUNT
        ? t('languageCount', { count: languageCodes.size })
        : [...languageCodes].map(getLanguageName).join(', ');
    return <CreditRow key={index} {...credit} usage={usage} />;
  }

  return (
    <Screen width="wide" header={<StackHeader title={t('title')} />}>
      <AppText color="secondaryText">{t('introduction')}</AppText>
      <Panes
        start={
          <>
            <ListGroup title={t('artwork')}>{ARTWORK_CREDITS.map(renderCredit)}</ListGroup>
            <ListGroup title={t('fonts')}>{FONT_CREDITS.map(renderCredit)}</ListGroup>
            <ListGroup title={t('research')}>{RESEARCH_CREDITS.map(renderCredit)}</ListGroup>
          </>
        }
        end={
          <ListGroup title={t('languageData')} footer={`${t('packLicence')} ${t('languageDataNote')}`}>
            {languageDataCredits.map(renderLanguageDataCredit)}
          </ListGroup>
        }
      />
    </Screen>
  );
}
