import { getRandomValues } from "expo-crypto";
import { v7 } from "uuid";

// Hermes has no Web Crypto, which is where uuid looks for its randomness.
globalThis.crypto ??= { getRandomValues } as Crypto;

/** Ids grow with time, so of two entries made in one millisecond the second has the greater id. */
export const newId = v7;
