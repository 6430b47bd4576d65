import { Refusal } from "@pickleball/shared";

import type { Settings } from "../../../settings.ts";

export interface RelyingParty {
  id: string;
  origins: string[];
}

const toAndroidOrigin = (fingerprint: string) =>
  `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(":", ""), "hex").toString("base64url")}`;

/** The site that passkeys belong to. It comes from the settings, never from what a request claims. */
export function findRelyingParty(settings: Settings, listeningPort: number | undefined): RelyingParty {
  const scheme = settings.TLS_CERT_FILE ? "https" : "http";
  const site = new URL(settings.PUBLIC_URL ?? `${scheme}://localhost:${listeningPort}`);
  return { id: site.hostname, origins: [site.origin, ...settings.ANDROID_CERT_SHA256.map(toAndroidOrigin)] };
}

export function describeAppleApp({ IOS_APP_ID }: Settings) {
  if (!IOS_APP_ID) throw new Refusal("not_found", "This server has no iOS app");
  const components = [{ "/": "/event/*" }, { "/": "/watch/*" }];
  return {
    applinks: { details: [{ appIDs: [IOS_APP_ID], components }] },
    webcredentials: { apps: [IOS_APP_ID] }
  };
}

export function describeAndroidApp({ ANDROID_PACKAGE, ANDROID_CERT_SHA256 }: Settings) {
  if (ANDROID_CERT_SHA256.length === 0) throw new Refusal("not_found", "This server has no Android app");
  return [
    {
      relation: ["delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"],
      target: {
        namespace: "android_app",
        package_name: ANDROID_PACKAGE,
        sha256_cert_fingerprints: ANDROID_CERT_SHA256
      }
    }
  ];
}
