import type * as Crashlytics from "@react-native-firebase/crashlytics";
import Constants from "expo-constants";

type RejectionTracker = { allRejections: true; onUnhandled(id: number, reason: unknown): void };
declare const HermesInternal: { enablePromiseRejectionTracker(tracker: RejectionTracker): void };

/** Opening Crashlytics installs its handler for unhandled errors. */
function openCrashlytics() {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- It is not linked in a build without Firebase.
  const sdk: typeof Crashlytics = require("@react-native-firebase/crashlytics");
  const reporter = sdk.getCrashlytics();
  // Crashlytics tracks the rejections of a Promise library that Hermes doesn't use.
  if (!__DEV__)
    HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, reason) => reason instanceof Error && sdk.recordError(reporter, reason)
    });
  return { sdk, reporter };
}

// A reporter that fails to start must not take the app with it.
const opened = Promise.resolve(Constants.expoConfig?.extra?.hasFirebase)
  .then((hasFirebase) => (hasFirebase ? openCrashlytics() : null))
  .catch(() => null);

export async function setCrashReportUser(profileId: string | null) {
  const crashlytics = await opened;
  await crashlytics?.sdk.setUserId(crashlytics.reporter, profileId ?? "");
}

export async function reportCrash(error: Error) {
  const crashlytics = await opened;
  crashlytics?.sdk.recordError(crashlytics.reporter, error);
}
