// Apple's names for what docs/privacy.md lists. A home point is rounded, but a new venue's position is exact.
const COLLECTED = [
  "EmailAddress",
  "Name",
  "UserID",
  "PhotosorVideos",
  "PreciseLocation",
  "CoarseLocation",
  "EmailsOrTextMessages",
  "OtherUserContent"
];

// From the libraries' own manifests, which Apple does not read when they are linked statically.
const API_REASONS = {
  UserDefaults: ["CA92.1"],
  FileTimestamp: ["C617.1", "0A2A.1", "3B52.1"],
  DiskSpace: ["E174.1", "85F4.1"],
  SystemBootTime: ["35F9.1"]
};

const describePrivacy = (reportsCrashes) => ({
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: [...COLLECTED, ...(reportsCrashes ? ["CrashData"] : [])].map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"]
  })),
  NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons
  }))
});

module.exports = { describePrivacy };
