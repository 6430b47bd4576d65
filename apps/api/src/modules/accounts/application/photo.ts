import { randomUUID } from "node:crypto";
import { Refusal } from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import { readProfile } from "./profile.ts";

const SIDE = 320;
const MAX_PIXELS = 64_000_000;

/** Draws the picture afresh, upright and square, which leaves its location and other metadata behind. */
async function redraw(upload: Buffer) {
  const { default: sharp } = await import("sharp");
  // Only the readers of plain photos ever see an upload.
  sharp.block({ operation: ["VipsForeignLoad"] });
  sharp.unblock({ operation: ["Jpeg", "Png", "Webp"].map((kind) => `VipsForeignLoad${kind}Buffer`) });
  try {
    return await sharp(upload, { limitInputPixels: MAX_PIXELS, autoOrient: true })
      .resize(SIDE, SIDE)
      .flatten({ background: "white" })
      .jpeg()
      .toBuffer();
  } catch {
    throw new Refusal(
      "invalid",
      "That photo can't be read. Choose a JPEG, PNG or WebP of up to 64 megapixels."
    );
  }
}

export async function changePhoto(deps: Deps, profileId: string, base64: string) {
  const photo = { id: randomUUID(), profileId, jpeg: await redraw(Buffer.from(base64, "base64")) };
  return deps.transaction(async (tx) => {
    await tx.stores.profiles.change(profileId, { photoUrl: `/photos/${photo.id}` });
    await tx.stores.profiles.putPhoto(photo);
    return readProfile(tx, profileId);
  });
}

export function removePhoto(deps: Deps, profileId: string) {
  return deps.transaction(async (tx) => {
    await tx.stores.profiles.change(profileId, { photoUrl: null });
    await tx.stores.profiles.removePhoto(profileId);
    return readProfile(tx, profileId);
  });
}

export async function readPhoto(deps: Deps, id: string) {
  const jpeg = await deps.stores.profiles.findPhoto("id", id);
  if (!jpeg) throw new Refusal("not_found", "There is no such photo");
  return jpeg;
}
