import type { Language } from '@keyloom/engine/languages';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isOfflineError } from '@/api/api-error';
import { useAppServices } from '@/services/services-context';
import { Banner } from '@/shared/ui/banner';
import { EmptyState } from '@/shared/ui/empty-state';
import { ListGroup } from '@/shared/ui/list-group';
import { SearchField } from '@/shared/ui/search-field';
import { usePersistedState } from '@/storage/stores/store-hooks';

import { ActiveLanguageList } from './active-language-list';
import { LanguageOptionsSheet } from './language-options-sheet';
import { LanguageRow } from './language-row';
import { findPhoneLanguages, searchLanguages } from './language-search';
import { isPackReady } from './language-selection';
import { LANGUAGES_STORE } from './languages-store';
import { usePackListings } from './pack-catalogue';

/** The search field and the language lists, as children of a scrolling `Screen`. */
export function LanguageChooser(): ReactElement {
  const { t } = useTranslation(['languages', 'common']);
  const { device, bundledPack } = useAppServices();
  const selection = usePersistedState(LANGUAGES_STORE);
  const { data: listings, error, refetch } = usePackListings();
  const [query, setQuery] = useState('');
  const [optionsLanguage, setOptionsLanguage] = useState<Language | null>(null);

  const matches = searchLanguages(query);
  const isReady = ({ code }: Language): boolean => isPackReady(selection, code, bundledPack.code);
  const inactive = matches.filter(
    (language) => isReady(language) && !selection.activeLanguages.includes(language.code),
  );
  const suggested = findPhoneLanguages(device.locales).filter((language) => !isReady(language));
  const others = matches.filter((language) => !isReady(language) && !suggested.includes(language));

  function renderGroup(title: string, languages: Language[]): ReactElement | false {
    return (
      languages.length > 0 && (
        <ListGroup title={title}>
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
      {query.trim() === '' ? (
        <>
          <ActiveLanguageList listings={listings} onOpenOptions={setOptionsLanguage} />
          {renderGroup(t('sections.inactive'), inactive)}
          {renderGroup(t('sections.suggested'), suggested)}
          {renderGroup(t('sections.all'), others)}
        </>
      ) : (
        renderGroup(t('sections.results'), matches)
      )}
      {matches.length === 0 && (
        <EmptyState icon="translate-off" title={t('noResults.title')} message={t('noResults.message')} />
      )}
      {optionsLanguage && (
        <LanguageOptionsSheet language={optionsLanguage} onClose={() => setOptionsLanguage(null)} />
      )}
    </>
  );
}
