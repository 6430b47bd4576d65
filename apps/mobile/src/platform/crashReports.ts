import Constants from "expo-constants";

/** Opening Crashlytics installs its handlers for unhandled errors. A build without Firebase files has none. */
async function openCrashlytics() {
  if (!Constants.expoConfig?.extra?.hasFirebase) return null;
  const sdk = await import("@react-native-firebase/crashlytics");
  return { sdk, reporter: sdk.getCrashlytics() };
}

const opened = openCrashlytics().catch(() => null);

export async function setCrashReportUser(profileId: string | null) {
  const crashlytics = await opened;
  await crashlytics?.sdk.setUserId(crashlytics.reporter, profileId ?? "");
}

export async function reportCrash(error: Error) {
  const crashlytics = await opened;
  crashlytics?.sdk.recordError(crashlytics.reporter, error);
}
