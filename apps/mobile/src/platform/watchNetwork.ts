import NetInfo from "@react-native-community/netinfo";

export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  // Left alone, the library would call Google every minute. The socket already tells whether the server is there.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
