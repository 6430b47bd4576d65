import { Platform } from "react-native";
import { create, get } from "react-native-passkeys";

export { isSupported as supportsPasskeys } from "react-native-passkeys";

export type NewPasskeyOptions = Parameters<typeof create>[0];
export type PasskeyChallenge = Parameters<typeof get>[0];

// Each platform words its own errors, for programmers, and none tells a cancel from a missing passkey.
async function prompt<Answer>(asking: Promise<Answer | null>, otherwise: string): Promise<Answer> {
  const answer = await asking.catch(() => null);
  if (!answer) throw new Error(otherwise);
  return answer;
}

export async function makePasskey(options: NewPasskeyOptions) {
  const made = await prompt(create(options), "No passkey was added. This device may already have one.");
  return {
    ...made,
    name: Platform.select({ ios: "Apple device", android: "Android device", default: "Browser" })
  };
}

export const answerWithPasskey = (challenge: PasskeyChallenge) =>
  prompt(get(challenge), "No passkey was used. Sign in by email, then add one in Profile.");
