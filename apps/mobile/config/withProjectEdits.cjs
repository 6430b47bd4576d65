const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withGradleProperties
} = require("expo/config-plugins");

// A permission implies its hardware, and Google Play would hide the app from a tablet that lacks it.
const OPTIONAL_HARDWARE = ["camera", "camera.autofocus", "microphone", "location", "location.gps"];

const editManifest = (config) =>
  withAndroidManifest(config, (edited) => {
    edited.modResults.manifest["uses-feature"] = OPTIONAL_HARDWARE.map((name) => ({
      $: { "android:name": `android.hardware.${name}`, "android:required": "false" }
    }));
    // expo-notifications brings Firebase Messaging, which would register the phone with Google by itself.
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(edited.modResults),
      "firebase_messaging_auto_init_enabled",
      "false"
    );
    return edited;
  });

// Android's default is 6 MB, which a few large sessions would fill, and then the outbox could not be saved.
const raiseStorageLimit = (config) =>
  withGradleProperties(config, (edited) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      edited.modResults,
      "AsyncStorage_db_size_in_MB",
      "200"
    );
    return edited;
  });

// Notifications are raised on the phone, so signing needs no push capability.
const dropPushEntitlement = (config) =>
  withEntitlementsPlist(config, (edited) => {
    delete edited.modResults["aps-environment"];
    return edited;
  });

/** What the native projects need and Expo's config has no field for. */
module.exports = (config) => editManifest(raiseStorageLimit(dropPushEntitlement(config)));
