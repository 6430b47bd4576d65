import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { ImagePickerAsset } from "expo-image-picker";

const UPLOAD_WIDTH = 640;

/** A camera's photo is megabytes, which a weak signal can't send in time, and may be HEIC, which the server can't read. */
export async function preparePhoto({ uri }: ImagePickerAsset) {
  const image = await ImageManipulator.manipulate(uri).resize({ width: UPLOAD_WIDTH }).renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85, base64: true });
}
