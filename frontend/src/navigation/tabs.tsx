import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { HomeScreen } from '@/features/home/home-screen';
import { MarketScreen } from '@/features/market/market-screen';
import { ThemesScreen } from '@/features/themes/themes-screen';

import { TabBar } from './tab-bar';

export const Tabs = createBottomTabNavigator({
  tabBar: (props: BottomTabBarProps) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Home: { screen: HomeScreen, linking: '' },
    Themes: { screen: ThemesScreen, linking: 'themes' },
    Market: { screen: MarketScreen, linking: 'market' },
  },
});
