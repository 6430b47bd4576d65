import Constants from "expo-constants";

import { chooseServerUrl } from "./chooseServerUrl";

export const SERVER_URL = chooseServerUrl({
  isDevelopment: __DEV__,
  configuredUrl: Constants.expoConfig?.extra?.serverUrl,
  bundlerHost: Constants.expoConfig?.hostUri
});
