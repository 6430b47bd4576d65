import NetInfo from "@react-native-community/netinfo";

import { SERVER_URL } from "./serverUrl";

export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  // Left alone, the library would call Google to see whether the internet is there.
  NetInfo.configure({ reachabilityUrl: `${SERVER_URL}/health`, reachabilityTest: async ({ ok }) => ok });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
