import type { Router } from 'express';
import type { Context } from '../../platform/context';
import type { Settings } from '../../platform/settings';

const PHONE_APP_ID = 'com.worksprig.app';

export function getRelyingPartyId({ PUBLIC_URL }: Settings): string {
  return new URL(PUBLIC_URL).hostname;
}

/** Browsers and iOS report the server's origin, and Android the hash of the app's signing certificate. */
export function listPasskeyOrigins(settings: Settings): string[] {
  const androidOrigins = settings.ANDROID_CERT_FINGERPRINTS.map(
    fingerprint =>
      `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`,
  );
  return [settings.PUBLIC_URL, ...androidOrigins];
}

/** The files that let the phone apps use this domain's passkeys and open its links. */
export function registerAssociationFiles(
  router: Router,
  { settings }: Context,
): void {
  const { APPLE_TEAM_ID, ANDROID_CERT_FINGERPRINTS } = settings;

  router.get(
    '/.well-known/apple-app-site-association',
    (_request, response) => {
      const appIds = APPLE_TEAM_ID ? [`${APPLE_TEAM_ID}.${PHONE_APP_ID}`] : [];
      response.json({
        webcredentials: { apps: appIds },
        applinks: {
          details: [{ appIDs: appIds, components: [{ '/': '/app/*' }] }],
        },
      });
    },
  );

  router.get('/.well-known/assetlinks.json', (_request, response) => {
    const statement = {
      relation: [
        'delegate_permission/common.get_login_creds',
        'delegate_permission/common.handle_all_urls',
      ],
      target: {
        namespace: 'android_app',
        package_name: PHONE_APP_ID,
        sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
      },
    };
    response.json(ANDROID_CERT_FINGERPRINTS.length > 0 ? [statement] : []);
  });
}
