import { keyboardNamespaces as ar } from './locales/ar/keyboard-namespaces';
import { keyboardNamespaces as en } from './locales/en/keyboard-namespaces';

/** Only the namespaces that the keyboard shows, which keeps its bundle small. */
export const KEYBOARD_RESOURCES = { ar, en };
