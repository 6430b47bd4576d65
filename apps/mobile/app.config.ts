import type { ExpoConfig } from "expo/config";

import { readBuildSettings } from "./config/buildSettings.cjs";
import { describePrivacy } from "./config/privacyManifest.cjs";
import unusedPermissions from "./config/unusedPermissions.json";
import { version } from "./package.json";

const SLATE = "#0f172a";
const LINKED_PAGES = ["/event/", "/watch/"];

const { appId, appleTeamId, buildNumber, server, firebase, mapsKeys } = readBuildSettings();
const sites = server?.protocol === "https:" ? [server.hostname] : [];

// Google's map is a static library, so Firebase must come from CocoaPods: its Swift package is dynamic only.
const firebaseLinking = { useFrameworks: "static", forceStaticLinking: ["RNFBApp", "RNFBCrashlytics"] };
const firebasePlugins: ExpoConfig["plugins"] = [
  ["@react-native-firebase/app", { ios: { disableSPM: true } }],
  "@react-native-firebase/crashlytics"
];

const config: ExpoConfig = {
  name: "Pickleball Organizer",
  slug: "pickleball-organizer",
  version,
  scheme: "pickleball",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: appId,
    appleTeamId,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    associatedDomains: sites.flatMap((site) => [`applinks:${site}`, `webcredentials:${site}`]),
    config: { usesNonExemptEncryption: false },
    privacyManifests: describePrivacy(firebase !== null),
    googleServicesFile: firebase?.ios
  },
  android: {
    package: appId,
    versionCode: buildNumber,
    // A restored outbox would replay old scores, and the token can't be read on another phone.
    allowBackup: false,
    blockedPermissions: unusedPermissions,
    intentFilters: sites.map((host) => ({
      action: "VIEW",
      autoVerify: true,
      category: ["BROWSABLE", "DEFAULT"],
      data: LINKED_PAGES.map((pathPrefix) => ({ scheme: "https", host, pathPrefix }))
    })),
    googleServicesFile: firebase?.android,
    adaptiveIcon: {
      foregroundImage: "./assets/mark.png",
      monochromeImage: "./assets/mark.png",
      backgroundColor: SLATE
    }
  },
  web: { output: "single", favicon: "./assets/icon.png" },
  plugins: [
    // The first plugins edit the projects last. Scenes take away the line that Firebase's plugin looks for.
    "./config/withProjectEdits.cjs",
    ["expo-build-properties", { ios: { enableSceneSupport: true, ...(firebase && firebaseLinking) } }],
    ...(firebase ? firebasePlugins : []),
    // Pages are not loaded on demand: a host who loses the signal must still be able to open every one.
    ["expo-router", { sitemap: false }],
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 200, backgroundColor: SLATE }],
    ["expo-notifications", { icon: "./assets/notification.png", color: "#4d7c0f" }],
    ["react-native-maps", { androidGoogleMapsApiKey: mapsKeys.android, iosGoogleMapsApiKey: mapsKeys.ios }],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Your location finds the courts and events closest to you, and places a venue that you add.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The library links Core Motion, and App Store Connect refuses an upload that does so without this.
        motionUsagePermission: "The app never reads your motion or fitness activity."
      }
    ],
    [
      "expo-speech-recognition",
      {
        microphonePermission: "The microphone hears the score while you hold the mic button.",
        speechRecognitionPermission: "Speech recognition turns the score that you say into numbers."
      }
    ],
    // `microphonePermission: false` on either of these would take the microphone from voice scoring too.
    ["expo-image-picker", { photosPermission: "The photo that you choose becomes your profile photo." }],
    ["expo-camera", { cameraPermission: "The camera scans an event's QR code." }],
    ["expo-secure-store", { faceIDPermission: false }]
  ],
  extra: {
    serverUrl: server?.origin ?? "",
    hasFirebase: firebase !== null,
    hasMapsKey: { android: Boolean(mapsKeys.android), ios: Boolean(mapsKeys.ios) }
  }
};

export default config;
