import type { Settings } from "../settings";

/** The links that open the app instead of the browser. */
const APP_LINK_PATH_PATTERN = "/watch/*";

export function createAppleAssociation({ iosAppId }: Settings): object {
  const appIds = iosAppId ? [iosAppId] : [];
  return {
    webcredentials: { apps: appIds },
    applinks: {
      details: [
        { appIDs: appIds, components: [{ "/": APP_LINK_PATH_PATTERN }] },
      ],
    },
  };
}

export function createAndroidAssetLinks(settings: Settings): object[] {
  if (!settings.androidPackageName) return [];
  return [
    {
      relation: [
        "delegate_permission/common.handle_all_urls",
        "delegate_permission/common.get_login_creds",
      ],
      target: {
        namespace: "android_app",
        package_name: settings.androidPackageName,
        sha256_cert_fingerprints: settings.androidCertificateFingerprints,
      },
    },
  ];
}
