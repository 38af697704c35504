import { appNamespaces as en } from './locales/en/app-namespaces';

export const APP_RESOURCES = { en };
