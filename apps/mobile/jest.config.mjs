const shippedAsModules =
  "react-native|@react-native|expo|@expo|standard-navigation|@shopify|immer|react-redux|@reduxjs|uuid";

const asPhone = (platform, preset, folder) => ({
  displayName: platform,
  preset,
  resolver: "react-native-worklets/jest/resolver.js",
  testMatch: [`<rootDir>/${folder}/**/*.test.{ts,tsx}`],
  testPathIgnorePatterns: ["<rootDir>/tests/build/"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  setupFiles: ["react-native-gesture-handler/jestSetup.js"],
  setupFilesAfterEnv: ["<rootDir>/tests/support/deviceMocks.ts"],
  transformIgnorePatterns: [
    `/node_modules/(?!(${shippedAsModules}))`,
    "/node_modules/@react-native/babel-preset/"
  ]
});

export default {
  testTimeout: 120_000,
  // Never in the main process, which the app's retry timers would keep from exiting.
  maxWorkers: 2,
  projects: [
    asPhone("iOS", "jest-expo", "tests"),
    asPhone("Android", "jest-expo/android", "tests/bothPhones")
  ]
};
