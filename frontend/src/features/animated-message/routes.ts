import { AnimatedMessageScreen } from './animated-message-screen';

export const animatedMessageScreens = {
  AnimatedMessage: { screen: AnimatedMessageScreen, linking: 'animated-message' },
};
