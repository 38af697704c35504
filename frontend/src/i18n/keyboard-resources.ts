import { keyboardNamespaces as ar } from './locales/ar/keyboard-namespaces';
import { keyboardNamespaces as en } from './locales/en/keyboard-namespaces';
import { keyboardNamespaces as es } from './locales/es/keyboard-namespaces';
import { keyboardNamespaces as fr } from './locales/fr/keyboard-namespaces';
import { keyboardNamespaces as ps } from './locales/ps/keyboard-namespaces';
import { keyboardNamespaces as ru } from './locales/ru/keyboard-namespaces';

/** Only the namespaces that the keyboard shows, which keeps its bundle small. */
export const KEYBOARD_RESOURCES = { ar, en, es, fr, ps, ru };
