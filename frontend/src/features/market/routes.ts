import { ThemeDetailScreen } from './detail/theme-detail-screen';

export const marketScreens = {
  // The path of a share link, on the web and under the app's scheme.
  ThemeDetail: { screen: ThemeDetailScreen, linking: 's/:remoteId' },
};
