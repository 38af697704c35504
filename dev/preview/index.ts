import '@expo/metro-runtime';

import { startStudio } from './src/studio/start-studio';
import { startPhone } from './src/system/start-phone';

// A desktop window shows the studio, which frames this same page as a phone beside the system controls.
const isDesktopWindow =
  window.self === window.top && matchMedia('(pointer: fine) and (min-width: 900px)').matches;

if (isDesktopWindow) startStudio();
else void startPhone();
