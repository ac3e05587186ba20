import type { AndroidAssociation, AppleAssociation } from '@common/api/passkeys.api';
import type { Settings } from '@server/settings';

export function buildAppleAssociation({ appleAppId }: Settings): AppleAssociation {
  return { webcredentials: { apps: appleAppId ? [appleAppId] : [] } };
}

export function buildAndroidAssociation({
  androidPackage,
  androidCertFingerprints,
}: Settings): AndroidAssociation {
  if (androidCertFingerprints.length === 0) return [];
  return [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: androidPackage,
        sha256_cert_fingerprints: androidCertFingerprints.map((value) => value.toUpperCase()),
      },
    },
  ];
}
