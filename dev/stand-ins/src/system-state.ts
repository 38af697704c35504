import type { Clip } from '@/services/clipboard';
import type { PersonalTextSource } from '@/services/personal-text';

/** The simulated phone's settings and content, which tests and the preview's side panel change. */
export type SystemState = {
  /** Read when a process starts, like `locales`. */
  platform: 'android' | 'ios';
  locales: string[];
  /** The text size setting: 2 is 200%. */
  fontScale: number;
  isOnline: boolean;
  isStorageFull: boolean;
  isKeyboardEnabled: boolean;
  isKeyboardSelected: boolean;
  hasFullAccess: boolean;
  /** What the user answers to a permission prompt. */
  permissionAnswer: 'grant' | 'deny';
  grantedPermissions: PersonalTextSource[];
  contactNames: string[];
  smsMessages: string[];
  voiceLanguages: string[];
  clip: Clip | null;
  /** The preview's foreground app. */
  foregroundApp: 'keyloom' | 'chat';
  /** Whether the demo chat's message field takes images. */
  acceptsImages: boolean;
};

export const DEFAULT_SYSTEM_STATE: SystemState = {
  platform: 'android',
  locales: ['en-US'],
  fontScale: 1,
  isOnline: true,
  isStorageFull: false,
  isKeyboardEnabled: true,
  isKeyboardSelected: true,
  hasFullAccess: true,
  permissionAnswer: 'grant',
  grantedPermissions: [],
  contactNames: ['Zarmina Khattak', 'Oluwaseun Adeyemi', 'Siobhán Ní Bhriain', 'Dentist 2'],
  smsMessages: ['Shakshuka brunch on Sunday?', 'Your code is 482913', 'See https://example.org/menu'],
  voiceLanguages: ['en-US', 'es-ES', 'fr-FR', 'de-DE', 'ru-RU', 'ar-SA'],
  clip: null,
  foregroundApp: 'keyloom',
  acceptsImages: true,
};

/** Something that the app or the keyboard asked the system to do. */
export type SystemCall = {
  name:
    | 'announce'
    | 'speak'
    | 'copyText'
    | 'copyImage'
    | 'shareText'
    | 'shareFile'
    | 'requestPermission'
    | 'openSettings'
    | 'openKeyboardSettings'
    | 'showKeyboardPicker'
    | 'switchToNextKeyboard'
    | 'openApp'
    | 'playKeyFeedback'
    | 'fetch';
  /** The call's main argument: a text, URI or URL. */
  value?: string;
  details?: unknown;
};
