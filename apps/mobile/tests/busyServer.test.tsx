import { screen } from "expo-router/testing-library";

import { openApp, refuse } from "./support/openApp";

test("a screen whose request was turned away by a busy server asks again by itself", async () => {
  const answers = [refuse(503, "busy", "The server is busy. Try again in a moment.")];
  const league = { id: "l1", name: "Tuesday Ladder", season: "Spring", weekday: 2 };
  const routes = {
    "GET /leagues": () => answers.shift() ?? { items: [league], nextCursor: null },
    "GET /tournaments": { items: [], nextCursor: null }
  };
  const calls = await openApp({ path: "/compete", routes });
  await screen.findByText("Tuesday Ladder", {}, { timeout: 10_000 });
  expect(calls.filter(({ route }) => route === "GET /leagues")).toHaveLength(2);
});
