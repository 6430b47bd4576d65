import { fireEvent, screen, waitFor } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";

import { fill, openApp, see, tap } from "./support/openApp";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: async () => "/cache/sheet.png" }));

test("with no signal, a quick start ends with its score sheet in the share sheet", async () => {
  await openApp();
  await tap("Quick start");
  await tap("Add me");
  // A name that is still in the box counts.
  await fill("Player name", "Bo");
  await tap("Start");
  await tap("Enter score");
  await tap("Bo won", "radio");
  await tap("7", "radio");
  await tap("Save final");
  await tap("Session menu");
  await tap("Finish session");
  await tap("Finish");
  await tap("See results");
  await see("Winner");
  await tap("Share");
  fireEvent(await screen.findByTestId("poster", { includeHiddenElements: true }), "layout", {
    nativeEvent: { layout: { height: 600 } }
  });
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      "file:///cache/sheet.png",
      expect.objectContaining({ mimeType: "image/png" })
    )
  );
});

test("a fifth name is refused, and the four are still there after leaving the screen", async () => {
  await openApp();
  await tap("Quick start");
  await fill("Player name", "Bo, Cy, Di, Ed");
  await tap("Add");
  await tap("Add me");
  await see("A single-court session is limited to 4 players");
  await tap("Back");
  await tap("Quick start");
  await see("4 players");
});

test("an add is confirmed under the name box, and a namesake is pointed out", async () => {
  await openApp();
  await tap("Quick start");
  await fill("Player name", "Sam");
  await tap("Add");
  await see("Sam is in, which makes 1.");
  await fill("Player name", "Sam");
  await tap("Add");
  await see("2 players are called Sam. An initial would tell them apart.");
});
