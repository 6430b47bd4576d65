// Runs in a process of its own, because the server can't load under Jest. It ends when its parent does.
import { addSampleClub } from "../../../api/src/demo/sampleClub.ts";
import { startTestServer } from "../../../api/tests/support/testServer.ts";

const server = await startTestServer();
const club = await addSampleClub(server);
process.on("disconnect", () => server.close().finally(() => process.exit()));
process.send({ url: server.url, club, profile: await club.host.call("GET", "/me") });
