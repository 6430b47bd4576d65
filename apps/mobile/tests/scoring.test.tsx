import { screen } from "expo-router/testing-library";

import { fill, openApp, see, tap } from "./support/openApp";

async function startSingles() {
  await openApp({ path: "/quick-start" });
  await fill("Player name", "Bo, Cy");
  await tap("Add");
  await tap("Start");
  await tap("Enter score");
}

test("a final takes four taps with no signal, waits to sync and counts in the standings", async () => {
  await startSingles();
  await tap("Cy won", "radio");
  await tap("7", "radio");
  await tap("Save final");
  await see("Waiting to sync");
  await screen.findByRole("button", { name: /^1\. Cy, games played 1, wins 1, point difference \+4/ });
  await screen.findByRole("button", { name: "Advance" });
});

test("an invalid final says why, and one that no game could reach is asked about", async () => {
  await startSingles();
  await tap("Save final");
  await see("A game can't end in a tie");
  await tap("Bo won", "radio");
  await tap("Bo: more");
  await tap("Save final");
  await see("Is that right? A game to 11 would have ended before 12–0.");
  expect(screen.queryByText("Final")).toBeNull();
  await tap("Yes, save");
  await see("Final");
});
