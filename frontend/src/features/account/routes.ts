import { AccountScreen } from './account-screen';
import { SignInScreen } from './sign-in-screen';

export const accountScreens = {
  Account: { screen: AccountScreen, linking: 'account' },
  SignIn: { screen: SignInScreen },
};
