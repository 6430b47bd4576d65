export * from "./profile.ts";
export * from "./signIn.ts";
