import { z } from 'zod';
import { notFound } from '../../http/errors';
import { publicRoute } from '../../http/route';

/** A phone reads these before it lets an app use this domain's passkeys or open its links. */
export const domainFileRoutes = [
  publicRoute({
    method: 'GET',
    url: '/.well-known/apple-app-site-association',
    summary: 'The iOS apps that APPLE_APP_IDS names',
    reply: z.looseObject({}),
    async run({ settings: { appleAppIds } }) {
      if (appleAppIds.length === 0) throw notFound();
      return {
        webcredentials: { apps: appleAppIds },
        applinks: { details: [{ appIDs: appleAppIds, components: [{ '/': '/invite/*' }] }] },
      };
    },
  }),
  publicRoute({
    method: 'GET',
    url: '/.well-known/assetlinks.json',
    summary: 'The Android apps that ANDROID_PACKAGES and ANDROID_CERT_FINGERPRINTS name',
    reply: z.array(z.looseObject({})),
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
  }),
];
