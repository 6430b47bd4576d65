import { SOCKET_PATH } from "@pickleball/shared";

import { SERVER_URL } from "@/platform/serverUrl";

import { createSocket } from "./createSocket";

export const socket = createSocket(SERVER_URL.replace(/^http/, "ws") + SOCKET_PATH);
