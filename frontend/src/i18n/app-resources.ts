import { appNamespaces as ar } from './locales/ar/app-namespaces';
import { appNamespaces as en } from './locales/en/app-namespaces';
import { appNamespaces as es } from './locales/es/app-namespaces';
import { appNamespaces as fr } from './locales/fr/app-namespaces';
import { appNamespaces as ps } from './locales/ps/app-namespaces';
import { appNamespaces as ru } from './locales/ru/app-namespaces';

export const APP_RESOURCES = { ar, en, es, fr, ps, ru };
