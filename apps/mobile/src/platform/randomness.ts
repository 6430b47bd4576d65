import { getRandomValues } from "expo-crypto";

// Hermes has no Web Crypto, which is where uuid looks for its randomness.
globalThis.crypto ??= { getRandomValues } as Crypto;
