import { server, run, done } from "./look.tmp.ts";
const host = await server.signUp("Maya");
for (const m of ["dark", "big", "tab"])
  await run("h", host, "/", m, async (p) => {
    await p.shot();
    await p.tap("Profile", "tab").catch(() => p.tap(/Profile/, "link"));
    await p.fill(/name/i, "Maya" + m);
    await p.tap("Save");
    await p.shot();
    await p.page.goto("/quick-start");
    await p.fill("Player name", "A");
    await p.tap("Back");
    await p.shot();
  });
await done();
