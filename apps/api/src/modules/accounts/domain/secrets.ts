import { createHash, randomBytes, randomInt } from "node:crypto";

export const hashSecret = (secret: string) => createHash("sha256").update(secret).digest("base64url");
export const makeToken = () => randomBytes(32).toString("base64url");
export const makeSignInCode = () => String(randomInt(1_000_000)).padStart(6, "0");
