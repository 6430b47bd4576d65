import { createHash, generateKeyPairSync, randomBytes, sign } from "node:crypto";
import { isoCBOR } from "@simplewebauthn/server/helpers";

const PRESENT_AND_VERIFIED = 0x05;
const CARRIES_KEY = 0x40;
const sha256 = (data) => createHash("sha256").update(data).digest();
const encode = (bytes) => Buffer.from(bytes).toString("base64url");

/** A passkey in software. `register` and `answer` take the server's options and give the body to send back. */
export function createPasskey(serverUrl) {
  const { privateKey, publicKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const id = randomBytes(16);
  const origin = serverUrl.replace("127.0.0.1", "localhost");
  const credential = { id: encode(id), rawId: encode(id), type: "public-key" };
  const describe = (type, { challenge }) => JSON.stringify({ type, challenge, origin });
  const header = (flags) => Buffer.concat([sha256("localhost"), Buffer.of(flags, 0, 0, 0, 0)]);

  return {
    register(options) {
      const { x, y } = publicKey.export({ format: "jwk" });
      const [xBytes, yBytes] = [x, y].map((part) => Buffer.from(part, "base64url"));
      const key = isoCBOR.encode(
        new Map([
          [1, 2],
          [3, -7],
          [-1, 1],
          [-2, xBytes],
          [-3, yBytes]
        ])
      );
      const authData = Buffer.concat([
        header(PRESENT_AND_VERIFIED | CARRIES_KEY),
        Buffer.alloc(16),
        Buffer.of(0, id.length),
        id,
        key
      ]);
      const attestation = isoCBOR.encode(
        new Map(Object.entries({ fmt: "none", attStmt: new Map(), authData }))
      );
      const clientDataJSON = encode(describe("webauthn.create", options));
      return { ...credential, response: { clientDataJSON, attestationObject: encode(attestation) } };
    },
    answer(options) {
      const [clientData, data] = [describe("webauthn.get", options), header(PRESENT_AND_VERIFIED)];
      const signature = encode(sign("sha256", Buffer.concat([data, sha256(clientData)]), privateKey));
      return {
        ...credential,
        response: { clientDataJSON: encode(clientData), authenticatorData: encode(data), signature }
      };
    }
  };
}
