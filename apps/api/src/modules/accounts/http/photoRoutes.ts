import { idParams, MAX_PHOTO_BASE64_LENGTH, photoUploadSchema, profileSchema } from "@pickleball/shared";

import { defineRoute } from "../../../http/route.ts";
import { changePhoto, readPhoto, removePhoto } from "../application/photo.ts";

export const photoRoutes = [
  defineRoute({
    method: "PUT",
    path: "/me/photo",
    summary: "Set my photo",
    access: "signedIn",
    body: photoUploadSchema,
    response: profileSchema,
    maxBodyBytes: MAX_PHOTO_BASE64_LENGTH + 1024,
    limits: [{ name: "photos", max: 20, perSeconds: 900 }],
    handle: ({ deps, viewerId, body }) => changePhoto(deps, viewerId, body.base64)
  }),
  defineRoute({
    method: "DELETE",
    path: "/me/photo",
    summary: "Remove my photo",
    access: "signedIn",
    response: profileSchema,
    handle: ({ deps, viewerId }) => removePhoto(deps, viewerId)
  }),
  defineRoute({
    method: "GET",
    path: "/photos/:id",
    summary: "Read a photo by its unguessable address",
    access: "anyone",
    params: idParams,
    async handle({ deps, params, reply }) {
      const jpeg = await readPhoto(deps, params.id);
      reply.type("image/jpeg").header("cache-control", "private, max-age=86400");
      return jpeg;
    }
  })
];
