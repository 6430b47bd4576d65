import type { ExpoConfig } from "expo/config";

const SLATE = "#0f172a";

const config: ExpoConfig = {
  name: "Pickleball Organizer",
  slug: "pickleball-organizer",
  version: "0.1.0",
  scheme: "pickleball",
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: "org.pickleballorganizer.app", supportsTablet: true },
  android: {
    package: "org.pickleballorganizer.app",
    adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: SLATE }
  },
  web: { output: "single", favicon: "./assets/icon.png" },
  plugins: [
    ["expo-router", { sitemap: false, asyncRoutes: { web: "production" } }],
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 200, backgroundColor: SLATE }],
    ["expo-secure-store", { faceIDPermission: false }]
  ],
  extra: { serverUrl: process.env.SERVER_URL }
};

export default config;
