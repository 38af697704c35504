import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/button';
import { IconButton } from '@/shared/ui/icon-button';
import { ListGroup } from '@/shared/ui/list-group';
import { ListRow } from '@/shared/ui/list-row';
import { Screen } from '@/shared/ui/screen';
import { TabHeader } from '@/shared/ui/screen-header';
import { usePersistedState } from '@/storage/stores/store-hooks';

import { FirstThemeCard } from './library/first-theme-card';
import { ThemeGrid } from './library/theme-grid';
import { useThemeActions } from './library/use-theme-actions';
import { useSubmissions } from './publishing/use-submissions';
import { LinksSheet } from './sharing/links-sheet';
import { THEME_STORE } from './theme-store';

export function ThemesScreen(): ReactElement {
  const { t } = useTranslation('themes');
  const navigation = useNavigation();
  const { themes } = usePersistedState(THEME_STORE);
  const remoteSubmissions = useSubmissions();
  const { applyTheme, confirmWithdrawal, openMenu, sheets } = useThemeActions();
  const [areLinksOpen, setAreLinksOpen] = useState(false);

  const headerActions = (
    <>
      <IconButton icon="link-variant" label={t('links.title')} onPress={() => setAreLinksOpen(true)} />
      <IconButton
        icon="plus"
        color="primary"
        label={t('library.create')}
        onPress={() => navigation.navigate('ThemeEditor')}
      />
    </>
  );

  const ownFooter = (
    <>
      {themes.length === 0 && <FirstThemeCard />}
      {remoteSubmissions.length > 0 && (
        <ListGroup title={t('library.remote')}>
          {remoteSubmissions.map(({ remoteId, name, status }) => (
            <ListRow
              key={remoteId}
              title={name}
              subtitle={t(status === 'pending' ? 'status.pending' : 'status.published')}
              icon="storefront-outline"
              tint="pink"
              onPress={() => navigation.navigate('ThemeDetail', { remoteId })}
              trailing={
                <Button
                  label={t('actions.withdraw')}
                  variant="danger"
                  isCompact
                  onPress={() => confirmWithdrawal(remoteId, name)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
    </>
  );

  return (
    <Screen
      width="wide"
      isScrollable={false}
      header={
        <TabHeader title={t('library.title')} subtitle={t('library.subtitle')} actions={headerActions} />
      }
    >
      <ThemeGrid onApply={applyTheme} onOpenMenu={openMenu} ownFooter={ownFooter} />
      {sheets}
      {areLinksOpen && <LinksSheet onClose={() => setAreLinksOpen(false)} />}
    </Screen>
  );
}
