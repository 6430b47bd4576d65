export * from "./duty.ts";
export * from "./profile.ts";
export * from "./signIn.ts";
