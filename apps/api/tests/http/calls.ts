import { randomUUID } from "node:crypto";
import { REFUSAL_STATUS } from "@pickleball/shared";

import { features } from "../../src/features.ts";
import { inMinutes } from "../support/club.ts";
import { startTestServer } from "../support/testServer.ts";
import { OK } from "./rights.ts";
import { WHO_MAY } from "./whoMay.ts";
import { WHO_MAY_COMMAND } from "./whoMayCommand.ts";

export const withoutLabel = (name) => name.replace(/ \(.*/, "");

/** A rate limit's refusal would hide the answer that a walk is after. */
export const startUnlimitedServer = () =>
  startTestServer({
    environment: {
      IOS_APP_ID: "ABCDE12345.org.example",
      ANDROID_CERT_SHA256: Array(32).fill("AB").join(":")
    },
    features: features.map((feature) => ({
      ...feature,
      routes: feature.routes.map((route) => ({ ...route, limits: [] })),
      socketActions: feature.socketActions?.map((action) => ({ ...action, limit: undefined }))
    }))
  });

// Half of a surrogate pair has no encoding, so it travels as the bytes that a careless client would send.
const escape = (value) => String(value).split("\ud800").map(encodeURIComponent).join("%ED%A0%80");

function toRouteCall([name, [rights, build = () => ({})]]) {
  const [method, pattern] = name.split(" ");
  const address = ({ query = {}, ...values }) => {
    const search = Object.entries(query).map(([key, value]) => `${key}=${escape(value)}`);
    return `${pattern.replace(/:(\w+)/g, (_, key) => escape(values[key]))}?${search.join("&")}`;
  };
  const send = async (caller, input) => {
    const { status, body } = await caller.call(method, address(input), input.body);
    return { status, body, outcome: status < 300 ? OK : status };
  };
  return { name, method, rights, build, address, send };
}

function toCommandCall([name, [rights, fields]]) {
  const build = (club) => ({
    type: withoutLabel(name),
    id: randomUUID(),
    sessionId: club.session.id,
    at: inMinutes(0),
    ...fields(club)
  });
  const send = async (caller, command) => {
    const have =
      typeof command.sessionId === "string" && command.sessionId.length === 36
        ? [{ id: command.sessionId, version: null }]
        : [];
    const { status, body } = await caller.post("/sync", { commands: [command], have });
    const refusal = body.outcomes?.[0].refusal;
    const refused = refusal && (REFUSAL_STATUS[refusal.code] ?? refusal.code);
    return { status, body, outcome: status < 300 ? (refused ?? OK) : status };
  };
  return { name: `the command ${name}`, method: "POST", isCommand: true, rights, build, send };
}

export const ROUTE_CALLS = Object.entries(WHO_MAY).map(toRouteCall);

/** Every row of both tables. `build` gives a valid input, and `send` sends it or a changed copy. */
export const CALLS = [...ROUTE_CALLS, ...Object.entries(WHO_MAY_COMMAND).map(toCommandCall)];

/** The path to every value in an input, as `[path, value]`. Of a list, only the first item is entered. */
export function listFields(input, path = []) {
  if (typeof input !== "object" || input === null) return [];
  const entries = Object.entries(Array.isArray(input) ? input.slice(0, 1) : input);
  return entries.flatMap(([key, value]) =>
    value === undefined ? [] : [[[...path, key], value], ...listFields(value, [...path, key])]
  );
}

export function withField(input, [key, ...rest], value) {
  const copy = Array.isArray(input) ? [...input] : { ...input };
  copy[key] = rest.length > 0 ? withField(input[key], rest, value) : value;
  return copy;
}
