import AsyncStorage from "@react-native-async-storage/async-storage";

/** All that the phone keeps for one person, as JSON by name. Nobody else who signs in here sees it. */
export function personStorage(profileId: string) {
  const prefix = `person:${profileId}:`;
  const listKeys = async (folder: string) =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix + folder));

  return {
    write: (name: string, value: unknown) => AsyncStorage.setItem(prefix + name, JSON.stringify(value)),
    remove: (name: string) => AsyncStorage.removeItem(prefix + name),
    /** Each value whose name starts with `folder`, by the rest of its name. */
    async readAll<Value>(folder: string): Promise<Record<string, Value>> {
      const keys = await listKeys(folder);
      const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
      const start = prefix.length + folder.length;
      return Object.fromEntries(
        pairs.flatMap(([key, text]) => (text ? [[key.slice(start), JSON.parse(text)]] : []))
      );
    },
    async wipe(folder = "") {
      const keys = await listKeys(folder);
      if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    }
  };
}
