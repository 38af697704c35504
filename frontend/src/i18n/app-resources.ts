import { appNamespaces as ar } from './locales/ar/app-namespaces';
import { appNamespaces as en } from './locales/en/app-namespaces';

export const APP_RESOURCES = { ar, en };
