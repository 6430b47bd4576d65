import { photoUploadSchema } from "@pickleball/shared";
import { launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";

import { preparePhoto } from "./preparePhoto";

/** Null when the person closes the picker. The system's picker needs no permission. */
export async function pickPhoto() {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    allowsEditing: true,
    aspect: [1, 1],
    base64: Platform.OS === "web"
  });
  if (!assets?.[0]) return null;
  const upload = photoUploadSchema.safeParse(await preparePhoto(assets[0]));
  if (!upload.success) throw upload.error.issues[0];
  return upload.data;
}
