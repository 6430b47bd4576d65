const nest = (depth) => Array.from({ length: depth }).reduce((inner) => ({ a: [inner] }), 1);
const TEXTS = ["", "a\0b", "a\ud800b", "__proto__", "%_\\'", "x".repeat(3000)];
const TIMES = [
  ...["0000-01-01T00:00:00Z", "99999-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59", "2027-02-30T00:00:00Z"],
  ...["1970-01-01T00:00:00Z", "2199-12-31T23:59:59Z"]
];
const NUMBERS = [0, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, 1e-320, "1\0"];
const IDS = ["a\0b", "00000000-0000-0000-0000-000000000000"];
const POINTS = ["90,180,1e308", "-90,-180,0", "0,0,1e-320,1e-320", "1e999,0", "NaN,NaN"];

export const BAD_CURSORS = [
  ...["a\0b", "a\ud800b", "x", "-1", "2147483648", "99999999999999999999", IDS[1], `${IDS[1]}_x`],
  ...TIMES.map((time) => `${time}_${IDS[1]}`)
];

function spoilByKind(value) {
  if (typeof value === "number") return NUMBERS;
  if (Array.isArray(value)) return [[], [null], [...value, ...value], Array(250).fill(value[0])];
  if (typeof value !== "string") return [{}, "text", { "a\0b": "a\0b" }];
  if (/^\d{4}-\d\d-\d\dT/.test(value)) return TIMES;
  if (/^[\da-f-]{36}$/.test(value)) return IDS;
  return /^[\d.]+,/.test(value) ? POINTS : TEXTS;
}

/** What to put in the place of a valid value. */
export const listSpoilers = (value) => [null, nest(500), ...spoilByKind(value)];

/** Whole bodies, as `[content type, text]`. */
export const BAD_BODIES = [
  ...["{", "[]", '"text"', '{"__proto__":{"a":1}}', "\0"].map((text) => ["application/json", text]),
  ["application/json", "[".repeat(100_000) + "]".repeat(100_000)],
  ["application/json", Buffer.from([0x22, 0xff, 0xfe, 0x22])],
  ...["text/plain", "application/x-www-form-urlencoded", "multipart/form-data", ";"].map((type) => [
    type,
    "a=1"
  ])
];
