import { BlockedWordsScreen } from './blocked-words-screen';
import { LearnedWordsScreen } from './learned-words-screen';
import { PrivacyScreen } from './privacy-screen';

export const privacyScreens = {
  Privacy: { screen: PrivacyScreen, linking: 'privacy' },
  LearnedWords: { screen: LearnedWordsScreen, linking: 'privacy/words' },
  BlockedWords: { screen: BlockedWordsScreen, linking: 'privacy/removed' },
};
