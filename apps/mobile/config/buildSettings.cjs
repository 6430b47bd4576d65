const { existsSync } = require("node:fs");
const { resolve } = require("node:path");

function findFile(setting, usualName) {
  const path = resolve(__dirname, "..", process.env[setting] || usualName);
  if (existsSync(path)) return path;
  if (process.env[setting]) throw new Error(`${setting} names a file that is not there: ${path}`);
}

/** Firebase's two service files, or null. Its build steps fail without them. */
function findFirebaseFiles() {
  const android = findFile("GOOGLE_SERVICES_JSON", "google-services.json");
  const ios = findFile("GOOGLE_SERVICES_PLIST", "GoogleService-Info.plist");
  if (!android !== !ios)
    throw new Error("Crashlytics needs both google-services.json and GoogleService-Info.plist");
  return android ? { android, ios } : null;
}

function readServerUrl() {
  const address = process.env.SERVER_URL?.trim() ?? "";
  const url = URL.canParse(address) ? new URL(address) : null;
  // Xcode and Gradle both run this command to put the JavaScript into a release.
  const isRelease = process.argv.includes("export:embed") && process.env.NODE_ENV === "production";
  if (isRelease && url?.protocol !== "https:")
    throw new Error("A release needs a SERVER_URL that starts with https://");
  if (address && url?.href !== `${url?.origin}/`)
    throw new Error(`SERVER_URL must be like https://play.example.com, with no path. It is ${address}`);
  return url;
}

function readBuildSettings() {
  const { APP_ID, APPLE_TEAM_ID, BUILD_NUMBER, GOOGLE_MAPS_API_KEY, GOOGLE_MAPS_IOS_API_KEY } = process.env;
  if (BUILD_NUMBER && !/^[1-9]\d{0,8}$/.test(BUILD_NUMBER))
    throw new Error("BUILD_NUMBER must be a whole number from 1 up");
  return {
    appId: APP_ID || "org.pickleballorganizer.app",
    appleTeamId: APPLE_TEAM_ID,
    buildNumber: Number(BUILD_NUMBER || 1),
    server: readServerUrl(),
    firebase: findFirebaseFiles(),
    // Google lets a key be restricted to one platform only.
    mapsKeys: { android: GOOGLE_MAPS_API_KEY, ios: GOOGLE_MAPS_IOS_API_KEY || GOOGLE_MAPS_API_KEY }
  };
}

module.exports = { findFirebaseFiles, readBuildSettings };
