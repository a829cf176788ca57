import type { accountContract } from '@ttpm/domain/accounts/contract';
import { notFound } from '../../http/errors';
import type { Handlers } from '../../http/route';

/** A phone reads these before it lets an app use this domain's passkeys or open its links. */
export const domainFileRoutes = {
  'GET /.well-known/apple-app-site-association': {
    async run({ settings: { appleAppIds } }) {
      if (appleAppIds.length === 0) throw notFound();
      return {
        webcredentials: { apps: appleAppIds },
        applinks: { details: [{ appIDs: appleAppIds, components: [{ '/': '/invite/*' }] }] },
      };
    },
  },
  'GET /.well-known/assetlinks.json': {
    async run({ settings: { androidPackages, androidFingerprints } }) {
      if (androidPackages.length === 0 || androidFingerprints.length === 0) throw notFound();
      return androidPackages.map((name) => ({
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: name,
          sha256_cert_fingerprints: androidFingerprints,
        },
      }));
    },
  },
} satisfies Partial<Handlers<typeof accountContract>>;
