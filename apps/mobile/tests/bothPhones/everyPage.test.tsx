import { readdirSync } from "node:fs";

import { fireEvent, screen } from "expo-router/testing-library";
import { ActivityIndicator } from "react-native";

import { openApp } from "../support/openApp";
import { startSampleClub } from "../support/sampleClub";

const PAGES = readdirSync("app", { recursive: true })
  .filter((file) => file.endsWith(".tsx") && !/(_layout|\+html|\+native-intent)/.test(file))
  .map((file) => `/${file.replace(/\(\w+\)\//g, "").replace(/\/?(index)?\.tsx$/, "")}`);

const complaints = jest.spyOn(console, "error");
let server;
beforeAll(async () => (server = await startSampleClub()));
afterAll(() => server.close());

function fillIn(page) {
  const { club } = server;
  const ids = {
    "/session/[id]/results": club.finished.id,
    "/session/[id]/scoreboard": club.singleCourt.id,
    "/session/[id]/event": club.event.sessionId,
    session: club.openPlay.id,
    event: club.event.code,
    chat: club.group.conversationId,
    watch: club.watchToken
  };
  const kind = page.split("/")[1];
  return page.replace(/\[\w+\]/, () => ids[page] ?? ids[kind] ?? club[kind].id);
}

/** A browser draws such text. A phone drops it. */
function listBareText(node, parent = "") {
  if (typeof node === "string") return /Text/.test(parent) ? [] : [node];
  return (Array.isArray(node) ? node : (node?.children ?? [])).flatMap((child) =>
    listBareText(child, node.type)
  );
}

function expectDrawn() {
  expect(complaints.mock.calls.filter(([text]) => !/not wrapped in act/.test(text))).toEqual([]);
  expect(screen.queryByText("Something went wrong")).toBeNull();
  expect(screen.queryByRole("button", { name: "Try again" })).toBeNull();
  expect(screen.UNSAFE_queryAllByType(ActivityIndicator)).toHaveLength(0);
  expect(screen.getAllByRole("heading")).not.toHaveLength(0);
  expect(listBareText(screen.toJSON())).toEqual([]);
}

test.each(PAGES)(
  "%s and each of its tabs draw with a club's data and no complaint from React",
  async (page) => {
    complaints.mockClear();
    await openApp({ path: fillIn(page), profile: server.profile, routes: server.routes });
    await server.settle();
    expectDrawn();
    expect(screen.queryByText("There is nothing at this address") !== null).toBe(page === "/+not-found");
    for (let index = 1; index < screen.queryAllByRole("tab").length; index++) {
      fireEvent.press(screen.getAllByRole("tab")[index]);
      await server.settle();
      expectDrawn();
    }
  }
);
