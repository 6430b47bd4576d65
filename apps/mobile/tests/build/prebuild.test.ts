import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { before, test } from "node:test";

import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";
import sharp from "sharp";

import { describeAppleApp } from "../../../api/src/modules/accounts/domain/relyingParty.ts";
import { copyProject } from "./project.ts";

const IOS = "ios/PickleballOrganizer";
const MANIFEST = "android/app/src/main/AndroidManifest.xml";
const FAKE_FIREBASE = {
  "google-services.json": '{ "note": "fake, for a test" }',
  "GoogleService-Info.plist": plist.build({ NOTE: "fake, for a test" })
};

const bare = copyProject();
const store = copyProject(
  {},
  {
    ...FAKE_FIREBASE,
    ".env": [
      "SERVER_URL=https://play.example.com/",
      "APP_ID=com.example.club",
      "BUILD_NUMBER=42",
      "GOOGLE_MAPS_API_KEY=fake-android-key",
      "GOOGLE_MAPS_IOS_API_KEY=fake-ios-key"
    ].join("\n")
  }
);
before(() => Promise.all([bare, store].map((project) => project.run("expo prebuild --no-install"))));

const readPlist = (project, name) => plist.parse(project.read(`${IOS}/${name}`));
const readManifest = async (path) => (await AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;
const nameOf = (element) => element.$["android:name"];

test("iOS has a purpose string of our own for each permission, and no others", () => {
  for (const project of [bare, store]) {
    // The development launcher's local network text is stripped from a release by its own build phase.
    const { NSLocalNetworkUsageDescription, ...info } = readPlist(project, "Info.plist");
    assert.match(project.read(`${IOS}.xcodeproj/project.pbxproj`), /Strip Local Network Keys for Release/);
    assert.deepEqual(
      Object.fromEntries(Object.entries(info).filter(([key]) => /UsageDescription/.test(key))),
      {
        NSCameraUsageDescription: "The camera scans an event's QR code.",
        NSLocationWhenInUseUsageDescription:
          "Your location finds the courts and events closest to you, and places a venue that you add.",
        NSMicrophoneUsageDescription: "The microphone hears the score while you hold the mic button.",
        NSMotionUsageDescription: "The app never reads your motion or fitness activity.",
        NSPhotoLibraryUsageDescription: "The photo that you choose becomes your profile photo.",
        NSSpeechRecognitionUsageDescription: "Speech recognition turns the score that you say into numbers."
      }
    );
    assert.equal(info.UIBackgroundModes, undefined);
    assert.equal(info.ITSAppUsesNonExemptEncryption, false);
  }
});

test("Android asks for these permissions only, counting the manifests of the linked packages", async () => {
  const libraries = (await store.listLinked("android")).map((name) =>
    store.path(`node_modules/${name}/android/src/main/AndroidManifest.xml`)
  );
  const manifests = await Promise.all(
    [store.path(MANIFEST), ...libraries].filter(existsSync).map(readManifest)
  );
  const all = manifests.flatMap((manifest) => manifest["uses-permission"] ?? []);
  const removed = all.filter(({ $ }) => $["tools:node"] === "remove").map(nameOf);
  const kept = new Set(all.map(nameOf).filter((name) => !removed.includes(name)));
  assert.deepEqual([...kept].map((name) => name.replace("android.permission.", "")).sort(), [
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "ACCESS_NETWORK_STATE",
    "CAMERA",
    "INTERNET",
    "POST_NOTIFICATIONS",
    "RECORD_AUDIO",
    "VIBRATE"
  ]);
  assert.deepEqual(
    new Set(manifests[0]["uses-feature"].map(({ $ }) => $["android:required"])),
    new Set(["false"])
  );
});

test("both phones open the same pages of the server, and iOS shares its passkeys", async () => {
  assert.deepEqual(
    { ...readPlist(store, "PickleballOrganizer.entitlements") },
    {
      "com.apple.developer.associated-domains": [
        "applinks:play.example.com",
        "webcredentials:play.example.com"
      ]
    }
  );
  const [activity] = (await readManifest(store.path(MANIFEST))).application[0].activity;
  const verified = activity["intent-filter"].filter(({ $ }) => $?.["android:autoVerify"]);
  const links = verified.flatMap(({ data }) =>
    data.map(({ $ }) => `${$["android:scheme"]}://${$["android:host"]}${$["android:pathPrefix"]}*`)
  );
  assert.deepEqual(links, ["https://play.example.com/event/*", "https://play.example.com/watch/*"]);
  const [{ components }] = describeAppleApp({ IOS_APP_ID: "TEAM.com.example.club" }).applinks.details;
  assert.deepEqual(
    components.map((page) => `https://play.example.com${page["/"]}`),
    links
  );

  assert.doesNotMatch(bare.read(MANIFEST), /autoVerify/);
  assert.match(bare.read(MANIFEST), /android:scheme="pickleball"/);
  assert.ok(readPlist(bare, "Info.plist").CFBundleURLTypes[0].CFBundleURLSchemes.includes("pickleball"));
});

test("with its files, Firebase is linked statically and started, also under the scene life cycle", async () => {
  assert.match(store.read(`${IOS}/AppDelegate.swift`), /^\s*FirebaseApp\.configure\(\)/m);
  assert.ok(readPlist(store, "Info.plist").UIApplicationSceneManifest);
  assert.match(store.read("ios/Podfile"), /^\$RNFirebaseDisableSPM = true/m);
  assert.equal(JSON.parse(store.read("ios/Podfile.properties.json"))["ios.useFrameworks"], "static");
  assert.match(store.read("android/app/build.gradle"), /com\.google\.gms\.google-services/);
  assert.match(store.read("android/app/build.gradle"), /com\.google\.firebase\.crashlytics/);
  assert.match(
    store.read("android/app/google-services.json") + store.read(`${IOS}/GoogleService-Info.plist`),
    /fake.*fake/s
  );
  assert.match(store.read(`${IOS}/PrivacyInfo.xcprivacy`), /CrashData/);
  for (const platform of ["ios", "android"])
    assert.equal((await store.listLinked(platform)).filter((name) => /firebase/.test(name)).length, 2);
});

test("without its files, nothing of Firebase is linked", async () => {
  const built = [
    `${IOS}/AppDelegate.swift`,
    "ios/Podfile",
    "android/build.gradle",
    "android/app/build.gradle"
  ];
  assert.doesNotMatch(built.map(bare.read).join(), /firebase|google-services/i);
  assert.doesNotMatch(bare.read("ios/Podfile.properties.json"), /useFrameworks/);
  for (const platform of ["ios", "android"])
    assert.doesNotMatch((await bare.listLinked(platform)).join(), /firebase/);
});

test("the ids, build number and map keys come from the settings", () => {
  assert.match(
    store.read(`${IOS}.xcodeproj/project.pbxproj`),
    /PRODUCT_BUNDLE_IDENTIFIER = "?com\.example\.club/
  );
  assert.equal(readPlist(store, "Info.plist").CFBundleVersion, "42");
  assert.match(
    store.read("android/app/build.gradle"),
    /applicationId 'com\.example\.club'.*versionCode 42\n/s
  );
  assert.match(store.read(`${IOS}/AppDelegate.swift`), /provideAPIKey\("fake-ios-key"\)/);
  assert.match(store.read(MANIFEST), /geo\.API_KEY" android:value="fake-android-key"/);
  assert.doesNotMatch(bare.read(MANIFEST) + bare.read("ios/Podfile"), /API_KEY|maps\/Google/);
});

test("the icons are those that the stores ask for", async () => {
  const icon = await sharp(
    bare.path(`${IOS}/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png`)
  ).metadata();
  assert.deepEqual([icon.width, icon.hasAlpha], [1024, false]);
  assert.match(bare.read("android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml"), /<monochrome/);
  assert.match(bare.read(MANIFEST), /default_notification_icon/);
});

test("Android keeps the app's data out of backups, with room for large sessions", () => {
  assert.match(bare.read(MANIFEST), /android:allowBackup="false"/);
  assert.match(bare.read("android/gradle.properties"), /^AsyncStorage_db_size_in_MB=200$/m);
});

test("a release is not bundled without a secure server, and a mistyped setting is named", async () => {
  const bundle =
    "expo export:embed --platform android --dev false --entry-file none.js --bundle-output out.js";
  const refusals = [
    [bundle, {}, /A release needs a SERVER_URL/],
    [bundle, { SERVER_URL: "http://play.example.com" }, /A release needs a SERVER_URL/],
    ["expo config", { SERVER_URL: "play.example.com" }, /SERVER_URL must be like/],
    ["expo config", { SERVER_URL: "https://example.com/play" }, /SERVER_URL must be like/],
    ["expo config", { BUILD_NUMBER: "1.2" }, /BUILD_NUMBER must be/],
    ["expo config", { GOOGLE_SERVICES_JSON: "absent.json" }, /names a file that is not there/],
    ["expo config", { GOOGLE_SERVICES_JSON: "package.json" }, /Crashlytics needs both/]
  ];
  for (const [command, settings, message] of refusals)
    await assert.rejects(copyProject(settings).run(command), message);
});
