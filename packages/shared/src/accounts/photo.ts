import * as z from "zod";

const MAX_PHOTO_MB = 8;
export const MAX_PHOTO_BASE64_LENGTH = Math.ceil((MAX_PHOTO_MB * 1024 * 1024) / 3) * 4;

export const photoUploadSchema = z.object({
  base64: z.string("Choose a photo").max(MAX_PHOTO_BASE64_LENGTH, `A photo can be at most ${MAX_PHOTO_MB} MB`)
});
