import type { appNamespaces } from '@/i18n/locales/en/app-namespaces';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof appNamespaces;
  }
}
