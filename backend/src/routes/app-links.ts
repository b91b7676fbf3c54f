import type { FastifyInstance } from 'fastify';
import type { AppContext } from '../context';
import { ApiError } from '../errors';
import { PUBLIC_ROUTE_OPTIONS } from '../http/access';

/** The files by which iOS and Android verify that the app may open this server's share links. */
export function registerAppLinkRoutes(app: FastifyInstance, { appLinks }: AppContext): void {
  const { appleAppId, androidPackage, androidCertificateFingerprints } = appLinks;

  app.get('/.well-known/apple-app-site-association', PUBLIC_ROUTE_OPTIONS, async () => {
    if (!appleAppId) throw new ApiError('not_found');
    const components = [{ '/': '/s/*/preview.jpg', exclude: true }, { '/': '/s/*' }];
    return { applinks: { details: [{ appIDs: [appleAppId], components }] } };
  });

  app.get('/.well-known/assetlinks.json', PUBLIC_ROUTE_OPTIONS, async () => {
    if (!androidPackage || androidCertificateFingerprints.length === 0) throw new ApiError('not_found');
    const target = {
      namespace: 'android_app',
      package_name: androidPackage,
      sha256_cert_fingerprints: androidCertificateFingerprints,
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  });
}
