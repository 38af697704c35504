import { Platform } from 'react-native';

/** iOS has no trait for a tab, and VoiceOver would read it as plain text. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
