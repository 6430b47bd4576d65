import type { ExpoConfig } from "expo/config";

const SLATE = "#0f172a";
const mapsKey = process.env.GOOGLE_MAPS_API_KEY;
const { GOOGLE_SERVICES_JSON, GOOGLE_SERVICES_PLIST, SERVER_URL = "" } = process.env;
// Firebase's plugins fail without its service files.
const hasFirebase = Boolean(GOOGLE_SERVICES_JSON && GOOGLE_SERVICES_PLIST);
const passkeySites = SERVER_URL.startsWith("https://")
  ? [`webcredentials:${new URL(SERVER_URL).hostname}`]
  : [];

const config: ExpoConfig = {
  name: "Pickleball Organizer",
  slug: "pickleball-organizer",
  version: "0.1.0",
  scheme: "pickleball",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: "org.pickleballorganizer.app",
    supportsTablet: true,
    associatedDomains: passkeySites,
    googleServicesFile: GOOGLE_SERVICES_PLIST
  },
  android: {
    package: "org.pickleballorganizer.app",
    googleServicesFile: GOOGLE_SERVICES_JSON,
    adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: SLATE }
  },
  web: { output: "single", favicon: "./assets/icon.png" },
  plugins: [
    // Pages are not loaded on demand: a host who loses the signal must still be able to open every one.
    ["expo-router", { sitemap: false }],
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 200, backgroundColor: SLATE }],
    ["react-native-maps", { androidGoogleMapsApiKey: mapsKey, iosGoogleMapsApiKey: mapsKey }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: "Your location finds the courts and events closest to you.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false
      }
    ],
    [
      "expo-speech-recognition",
      {
        microphonePermission: "To hear the score while you hold the mic button.",
        speechRecognitionPermission: "To turn the score that you say into numbers."
      }
    ],
    ["expo-image-picker", { photosPermission: "To choose your profile photo." }],
    ...(hasFirebase ? ["@react-native-firebase/app", "@react-native-firebase/crashlytics"] : []),
    ["expo-camera", { cameraPermission: "The camera scans an event's QR code." }],
    ["expo-secure-store", { faceIDPermission: false }]
  ],
  extra: { serverUrl: SERVER_URL, hasFirebase, hasMapsKey: Boolean(mapsKey) }
};

export default config;
