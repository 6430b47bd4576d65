import type { ImagePickerAsset } from "expo-image-picker";

/** A browser's picker has already read the file. */
export const preparePhoto = async (asset: ImagePickerAsset) => asset;
