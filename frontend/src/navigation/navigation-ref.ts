import { createNavigationContainerRef } from '@react-navigation/native';

/** For navigation from outside a screen, such as opening Sign-in after a 401. */
export const navigationRef = createNavigationContainerRef();
