import { screen, waitFor } from "expo-router/testing-library";

import { ANN, fill, openApp, see, tap } from "./support/openApp";

const BO = { id: "bo", displayName: "Bo", skill: null, photoUrl: null };
const message = {
  id: "m1",
  conversationId: "c1",
  seq: 1,
  senderId: "bo",
  senderName: "Bo",
  body: "Buy my paddles",
  sentAt: "2027-01-01T00:00:00.000Z"
};

const openThread = () =>
  openApp({
    path: "/chat/c1",
    routes: {
      "GET /conversations/c1": {
        id: "c1",
        groupId: null,
        title: "Bo",
        memberIds: [ANN.id, "bo"],
        partner: BO
      },
      "GET /conversations/c1/messages": { items: [message], nextCursor: null, lastSeq: 1 },
      "POST /reports": { id: "r1" }
    }
  });

test("with no socket a send fails beside the text, which stays", async () => {
  await openThread();
  await fill("Message", "See you at six");
  await tap("Send");
  await see(/Not sent\. No connection/);
  expect(screen.getByLabelText("Message").props.value).toBe("See you at six");
});

test("a message is reported with a reason", async () => {
  const calls = await openThread();
  await tap(/Buy my paddles/);
  await tap(/Report this message/);
  await tap(/Send report/);
  await see("The reason can't be empty");
  await fill("What happened?", "Spam");
  await tap(/Send report/);
  await waitFor(() =>
    expect(calls.find(({ route }) => route === "POST /reports")?.body).toEqual({
      messageId: "m1",
      reason: "Spam"
    })
  );
});
