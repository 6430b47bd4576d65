export * from "./deletion.ts";
export * from "./duty.ts";
export * from "./passkey.ts";
export * from "./photo.ts";
export * from "./profile.ts";
export * from "./signIn.ts";
