import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AVATAR_GIFS_STORE } from '@/features/avatar/avatar-gifs-store';
import { LANGUAGES_STORE } from '@/features/languages/languages-store';
import { useLanguageName } from '@/features/languages/use-language-name';
import { useWordCount } from '@/features/privacy/use-word-count';
import { SAVED_TEXTS_STORE } from '@/features/shortcuts/saved-texts-store';
import { THEME_STORE } from '@/features/themes/theme-store';
import { SETTINGS_STORE } from '@/features/typing/settings-store';
import { usePersistedState } from '@/storage/stores/store-hooks';

import type { HomeTileProps } from './home-tile';

export function useHomeTiles(): HomeTileProps[] {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const [firstLanguage, ...otherLanguages] = usePersistedState(LANGUAGES_STORE).activeLanguages;
  const languageName = useLanguageName()(firstLanguage);
  const { swipe } = usePersistedState(SETTINGS_STORE);
  const themeCount = usePersistedState(THEME_STORE).themes.length;
  const shortcutCount = usePersistedState(SAVED_TEXTS_STORE).shortcuts.length;
  const gifCount = usePersistedState(AVATAR_GIFS_STORE).length;
  const wordCount = useWordCount() ?? 0;

  return [
    {
      title: t('tiles.languages'),
      summary:
        otherLanguages.length > 0
          ? t('summaries.languages', { name: languageName, otherCount: otherLanguages.length })
          : languageName,
      icon: 'translate',
      tint: 'blue',
      onPress: () => navigation.navigate('Languages'),
    },
    {
      title: t('tiles.themes'),
      summary: themeCount > 0 ? t('summaries.themes', { count: themeCount }) : t('summaries.noThemes'),
      icon: 'palette-outline',
      tint: 'violet',
      onPress: () => navigation.navigate('Tabs', { screen: 'Themes' }),
    },
    {
      title: t('tiles.market'),
      summary: t('summaries.market'),
      icon: 'storefront-outline',
      tint: 'pink',
      onPress: () => navigation.navigate('Tabs', { screen: 'Market' }),
    },
    {
      title: t('tiles.typing'),
      summary: t(swipe ? 'summaries.swipeOn' : 'summaries.swipeOff'),
      icon: 'gesture-swipe',
      tint: 'teal',
      onPress: () => navigation.navigate('Typing'),
    },
    {
      title: t('tiles.shortcuts'),
      summary:
        shortcutCount > 0 ? t('summaries.shortcuts', { count: shortcutCount }) : t('summaries.noShortcuts'),
      icon: 'flash-outline',
      tint: 'amber',
      onPress: () => navigation.navigate('Shortcuts'),
    },
    {
      title: t('tiles.expressions'),
      summary: t('summaries.expressions'),
      icon: 'emoticon-happy-outline',
      tint: 'orange',
      onPress: () => navigation.navigate('Expressions'),
    },
    {
      title: t('tiles.avatar'),
      summary: gifCount > 0 ? t('summaries.avatarGifs', { count: gifCount }) : t('summaries.noAvatarGifs'),
      icon: 'face-man-shimmer-outline',
      tint: 'violet',
      onPress: () => navigation.navigate('Avatar'),
    },
    {
      title: t('tiles.privacy'),
      summary: wordCount > 0 ? t('summaries.words', { count: wordCount }) : t('summaries.noWords'),
      icon: 'shield-lock-outline',
      tint: 'green',
      onPress: () => navigation.navigate('Privacy'),
    },
    {
      title: t('tiles.help'),
      summary: t('summaries.help'),
      icon: 'lifebuoy',
      tint: 'blue',
      onPress: () => navigation.navigate('Help'),
    },
  ];
}
