import type { Language } from '@keyloom/engine/languages';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isOfflineError } from '@/api/api-error';
import { useAppServices } from '@/services/services-context';
import { Banner } from '@/shared/ui/banner';
import { EmptyState } from '@/shared/ui/empty-state';
import { ListGroup } from '@/shared/ui/list-group';
import { Panes, useHasTwoPanes } from '@/shared/ui/panes';
import { SearchField } from '@/shared/ui/search-field';
import { MAX_ACTIVE_LANGUAGES } from '@/storage/models/language-selection';
import { usePersistedState } from '@/storage/stores/store-hooks';

import { ActiveLanguageList } from './active-language-list';
import { LanguageOptionsSheet } from './language-options-sheet';
import { LanguageRow } from './language-row';
import { findPhoneLanguages, searchLanguages } from './language-search';
import { canEnableAnother, isPackReady } from './language-selection';
import { LANGUAGES_STORE } from './languages-store';
import { usePackListings } from './pack-catalogue';
import { useLanguageName } from './use-language-name';

/** The search field and the language lists, as children of a wide, scrolling `Screen`. */
export function LanguageChooser(): ReactElement {
  const { t, i18n } = useTranslation(['languages', 'common']);
  const { device, bundledPack } = useAppServices();
  const selection = usePersistedState(LANGUAGES_STORE);
  const { data: listings, error, refetch } = usePackListings();
  const [query, setQuery] = useState('');
  const [optionsLanguage, setOptionsLanguage] = useState<Language | null>(null);
  const getLanguageName = useLanguageName();
  const hasTwoPanes = useHasTwoPanes();

  const isSearching = query.trim() !== '';
  const allLanguages = searchLanguages('', getLanguageName, i18n.language);
  const matches = isSearching ? searchLanguages(query, getLanguageName, i18n.language) : [];
  const isReady = ({ code }: Language): boolean => isPackReady(selection, code, bundledPack.code);
  const inactive = allLanguages.filter(
    (language) => isReady(language) && !selection.activeLanguages.includes(language.code),
  );
  const suggested = findPhoneLanguages(device.locales).filter((language) => !isReady(language));
  const others = allLanguages.filter((language) => !isReady(language) && !suggested.includes(language));

  function renderGroup(title: string, languages: Language[], footer?: string): ReactElement | false {
    return (
      languages.length > 0 && (
        <ListGroup title={title} footer={footer}>
          {languages.map((language) => (
            <LanguageRow
              key={language.code}
              language={language}
              listings={listings}
              onOpenOptions={setOptionsLanguage}
            />
          ))}
        </ListGroup>
      )
    );
  }

  const limitNote = canEnableAnother(selection)
    ? undefined
    : t('limitReached', { limit: MAX_ACTIVE_LANGUAGES });
  const ownLanguages = (
    <>
      <ActiveLanguageList listings={listings} onOpenOptions={setOptionsLanguage} />
      {renderGroup(t('sections.inactive'), inactive, limitNote)}
      {renderGroup(t('sections.suggested'), suggested)}
    </>
  );
  const results = renderGroup(t('sections.results'), matches) || (
    <EmptyState icon="translate-off" title={t('noResults.title')} message={t('noResults.message')} />
  );

  return (
    <>
      <SearchField label={t('search')} value={query} onChangeText={setQuery} />
      {error && (
        <Banner
          tone="warning"
          icon={isOfflineError(error) ? 'wifi-off' : undefined}
          message={t(isOfflineError(error) ? 'offline' : 'failures.unavailable')}
          action={{ label: t('common:retry'), onPress: () => void refetch() }}
        />
      )}
      {isSearching && !hasTwoPanes ? (
        results
      ) : (
        <Panes start={ownLanguages} end={isSearching ? results : renderGroup(t('sections.all'), others)} />
      )}
      {optionsLanguage && (
        <LanguageOptionsSheet language={optionsLanguage} onClose={() => setOptionsLanguage(null)} />
      )}
    </>
  );
}
