import {
  chatMessageSchema,
  conversationSchema,
  idParams,
  newMessageSchema,
  numberedPageQuery,
  otherPersonSchema,
  pageOf,
  readMarkSchema,
  sendMessageSchema,
  threadPageSchema,
  timedPageQuery
} from "@pickleball/shared";

import { defineRoute } from "../../../http/route.ts";
import { defineSocketAction } from "../../../realtime/socketAction.ts";
import {
  listConversations,
  markRead,
  openDirectChat,
  readConversation
} from "../application/conversations.ts";
import { readThread, sendMessage } from "../application/messages.ts";

const SEND_LIMIT = { name: "message", max: 120, perSeconds: 60 };

export const sendAction = defineSocketAction({
  type: "send",
  schema: sendMessageSchema,
  limit: SEND_LIMIT,
  handle: async (deps, viewerId, message) => ({
    type: "sent",
    ...(await sendMessage(deps, viewerId, message))
  })
});

export const conversationRoutes = [
  defineRoute({
    method: "GET",
    path: "/conversations",
    summary: "List my chats, latest first",
    access: "signedIn",
    query: timedPageQuery,
    response: pageOf(conversationSchema),
    handle: ({ deps, viewerId, query }) => listConversations(deps, viewerId, query)
  }),
  defineRoute({
    method: "POST",
    path: "/conversations",
    summary: "Open my direct chat with a person",
    access: "signedIn",
    body: otherPersonSchema,
    response: conversationSchema,
    limits: [{ name: "direct-chat", max: 120, perSeconds: 3600 }],
    handle: ({ deps, viewerId, body }) => openDirectChat(deps, viewerId, body.profileId)
  }),
  defineRoute({
    method: "GET",
    path: "/conversations/:id",
    summary: "Read one of my chats",
    access: "signedIn",
    params: idParams,
    response: conversationSchema,
    handle: ({ deps, viewerId, params }) => readConversation(deps, viewerId, params.id)
  }),
  defineRoute({
    method: "GET",
    path: "/conversations/:id/messages",
    summary: "Page through a chat, newest first",
    access: "signedIn",
    params: idParams,
    query: numberedPageQuery,
    response: threadPageSchema,
    handle: ({ deps, viewerId, params, query }) => readThread(deps, viewerId, params.id, query)
  }),
  defineRoute({
    method: "POST",
    path: "/conversations/:id/messages",
    summary: "Send a message",
    access: "signedIn",
    params: idParams,
    body: newMessageSchema,
    response: chatMessageSchema,
    status: 201,
    limits: [SEND_LIMIT],
    handle: ({ deps, viewerId, params, body }) =>
      sendMessage(deps, viewerId, { ...body, conversationId: params.id })
  }),
  defineRoute({
    method: "POST",
    path: "/conversations/:id/read",
    summary: "Mark a chat as read up to a message",
    access: "signedIn",
    params: idParams,
    body: readMarkSchema,
    handle: ({ deps, viewerId, params, body }) => markRead(deps, viewerId, params.id, body.seq)
  })
];
