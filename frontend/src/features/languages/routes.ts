import { LanguagesScreen } from './languages-screen';

export const languagesScreens = { Languages: { screen: LanguagesScreen, linking: 'languages' } };
