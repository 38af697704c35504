import { ExpressionsScreen } from './expressions-screen';

export const expressionsScreens = {
  Expressions: { screen: ExpressionsScreen, linking: 'expressions' },
};
