import { createWebLink } from '@keyloom/contracts/market';

import type { App, RouteContext } from '../../http/route-context';

/** Serves the files by which Android and iOS verify that the app may open this domain's theme links. */
export function registerAppLinkRoutes(app: App, { settings }: RouteContext): void {
  if (!settings.appLinks) return;
  const { applicationId, androidCertificateFingerprints, appleTeamId } = settings.appLinks;

  if (androidCertificateFingerprints.length > 0) {
    app.get('/.well-known/assetlinks.json', { schema: { hide: true } }, () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: applicationId,
          sha256_cert_fingerprints: androidCertificateFingerprints,
        },
      },
    ]);
  }

  if (appleTeamId !== undefined) {
    const pathPattern = new URL(createWebLink(settings.publicUrl, '*')).pathname;
    app.get('/.well-known/apple-app-site-association', { schema: { hide: true } }, () => ({
      applinks: {
        details: [{ appIDs: [`${appleTeamId}.${applicationId}`], components: [{ '/': pathPattern }] }],
      },
    }));
  }
}
