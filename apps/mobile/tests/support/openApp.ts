import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, renderRouter, screen } from "expo-router/testing-library";

import { tokenVault } from "@/platform/tokenVault";

export const ANN = {
  id: "00000000-0000-4000-8000-000000000001",
  displayName: "Ann",
  skill: 3.5,
  photoUrl: null,
  homeLat: null,
  homeLng: null,
  createdAt: "2027-01-01T00:00:00.000Z"
};

export const refuse = (status, code, message) => ({ refusal: status, code, message });

/**
 * The whole app as a phone runs it. `routes` maps "GET /me" to an answer, or to a function of `{ body, query }`.
 * Any other call gets no answer, as with no signal. Returns the calls that were made.
 */
export async function openApp({ path = "/", profile = ANN, routes = {} } = {}) {
  await AsyncStorage.clear();
  await tokenVault.clear();
  if (profile)
    await Promise.all([tokenVault.write("token"), AsyncStorage.setItem("profile", JSON.stringify(profile))]);

  const calls = [];
  globalThis.WebSocket = class {
    close() {}
  };
  globalThis.fetch = async (address, { method, body }) => {
    const url = new URL(address);
    const call = {
      route: `${method} ${url.pathname}`,
      body: body && JSON.parse(body),
      query: Object.fromEntries(url.searchParams)
    };
    calls.push(call);
    const route = routes[call.route];
    if (route === undefined) throw new TypeError("Network request failed");
    const answer = typeof route === "function" ? await route(call) : route;
    return { ok: !answer?.refusal, status: answer?.refusal ?? 200, json: async () => answer };
  };
  renderRouter("./app", { initialUrl: path });
  return calls;
}

export const tap = async (name, role = "button") => fireEvent.press(await screen.findByRole(role, { name }));
export const fill = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
export const see = (text) => screen.findByText(text);
