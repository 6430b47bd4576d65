import { runCommand } from "./commands/runCommand.ts";
import { startServer } from "./server.ts";

await runCommand(async (settings) => {
  const server = await startServer(settings);
  // Passkeys need a host name, so the loopback address is shown by its name.
  console.log(`Pickleball Organizer is ready at ${server.url.replace("127.0.0.1", "localhost")}`);
  for (const signal of ["SIGINT", "SIGTERM"])
    process.once(signal, () => server.close().then(() => process.exit()));
});
