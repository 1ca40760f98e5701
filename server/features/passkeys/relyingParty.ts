// The domain that passkeys are bound to, and the apps that may use them.
import type { FastifyRequest } from 'fastify';
import type { Config } from '../../config';
import type { Api } from '../../context';
import { PUBLIC } from '../../http/access';
import { notFound } from '../../http/errors';

export interface RelyingParty {
  id: string;
  origins: string[];
}

export function relyingPartyFor(config: Config, { headers }: FastifyRequest): RelyingParty {
  if (config.publicUrl) {
    // iOS answers with the domain's origin, Android with a hash of the app's signing certificate.
    const android = config.androidFingerprints.map(
      (print) =>
        `android:apk-key-hash:${Buffer.from(print.replaceAll(':', ''), 'hex').toString('base64url')}`,
    );
    const { hostname, origin } = config.publicUrl;
    return { id: hostname, origins: [origin, ...android] };
  }
  // Without TLS, browsers allow passkeys on localhost only. Both headers have passed checkOrigins.
  return { id: 'localhost', origins: [headers.origin ?? `http://${headers.host}`] };
}

/** iOS and Android fetch these before they let an app use the domain's passkeys. */
export function associationRoutes(app: Api, config: Config): void {
  const options = { config: PUBLIC, schema: { hide: true } };

  app.get('/.well-known/apple-app-site-association', options, () => {
    if (config.appleAppIds.length === 0) throw notFound('file');
    return { webcredentials: { apps: config.appleAppIds } };
  });

  app.get('/.well-known/assetlinks.json', options, () => {
    if (!config.androidPackage) throw notFound('file');
    return [
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: config.androidPackage,
          sha256_cert_fingerprints: config.androidFingerprints,
        },
      },
    ];
  });
}
