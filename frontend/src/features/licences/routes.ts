import { LicencesScreen } from './licences-screen';

export const licencesScreens = { Licences: { screen: LicencesScreen, linking: 'licences' } };
