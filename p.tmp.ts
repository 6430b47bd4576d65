/* eslint-disable */
import { writeFileSync } from "node:fs";
import { createClient } from "./apps/api/tests/support/client.ts";
import { startTestServer } from "./apps/api/tests/support/testServer.ts";
import { launchChromium, openPhone } from "./e2e/support/browser.ts";
import { timeOpenings } from "./bench/screens/openings.ts";
import { attachStopwatch } from "./bench/screens/stopwatch.ts";
import { playTaps } from "./bench/screens/taps.ts";
import { fillClub } from "./bench/support/fillClub.ts";
const size = process.argv[2],
  prof = process.env.PROF && new RegExp(process.env.PROF);
const browser = await launchChromium();
const server = await startTestServer();
const club = await fillClub(server, size);
const phone = await openPhone(browser, server, { person: createClient(server.url, club.host.token) });
await phone.see("New session");
phone.context.setDefaultTimeout(15000);
const cdp = await phone.context.newCDPSession(phone.page);
await cdp.send("Performance.enable", { timeDomain: "threadTicks" });
if (prof) {
  await cdp.send("Profiler.enable");
  await cdp.send("Profiler.setSamplingInterval", { interval: 300 });
}
const m = async () =>
  Object.fromEntries((await cdp.send("Performance.getMetrics")).metrics.map((x) => [x.name, x.value * 1000]));
let a, b, profile;
const R = Math.round;
// unthrottled, in CPU time
let first="";async function trace(){const ev=JSON.parse(await browser.stopTracing()).traceEvents.sort((a,b)=>a.ts-b.ts);const D=ev.filter(e=>e.name==="EventDispatch");const s=D.find(e=>/pointerdown|keydown/.test(e.args.data.type)),c=D.find(e=>/^(click|keyup)/.test(e.args.data.type));if(!s||!c)return first="?";const M=ev.filter(e=>e.tid===s.tid&&e.pid===s.pid);const p=M.find(e=>/^(Commit|PrePaint)$/.test(e.name)&&e.ts>c.ts+c.dur)??c;const T=M.filter(e=>e.name==="RunTask"&&e.ts+e.dur>=s.ts&&e.ts<=p.ts);first="FIRST "+Math.round(T.reduce((x,e)=>x+(e.tdur??0),0)/1000)+" click "+Math.round(c.tdur/1000)}
const fake = {
  page: phone.page,
  context: {
    newCDPSession: async () => ({
      send: async (_, { rate }) => {
        if (rate > 1) { await browser.startTracing(phone.page,{categories:["devtools.timeline","disabled-by-default-devtools.timeline"]});
          if (prof) await cdp.send("Profiler.start");
          a = await m();
        } else {
          b = await m(); await trace();
          if (prof) profile = (await cdp.send("Profiler.stop")).profile;
        }
      }
    })
  }
};
const watch = await attachStopwatch(fake);
const cpu = () =>
  `cpu ${R(b.TaskDuration - a.TaskDuration)} js ${R(b.ScriptDuration - a.ScriptDuration)} lay ${R(b.LayoutDuration - a.LayoutDuration + b.RecalcStyleDuration - a.RecalcStyleDuration)}`;
try {
  if (process.env.OPEN)
    console.log(
      (await timeOpenings(
        {
          open: async (p) => {
            a = await m();
            const t = await watch.open(p);
            b = await m();
            if (p != "/passkeys")
              console.log(
                p.replace(/[0-9a-f-]{36}/g, ""),
                R(t),
                cpu(),
                await phone.page.evaluate(
                  "document.querySelectorAll('*').length+' '+JSON.stringify(document.body.innerText.slice(0,30))"
                )
              );
            return t;
          }
        },
        club
      )) && ""
    );
  const out = {};
  for (let i = 0; i < 2; i++)
    await playTaps(phone, watch, club, (l, s) => {
      (out[l] ??= []).push(`${first} ${cpu()}`.padEnd(44));
      if (prof?.test(l))
        writeFileSync(`/tmp/scratch/web/${l.replace(/\W/g, "")}.prof`, JSON.stringify(profile));
    });
  for (const l in out) console.log(l.padEnd(27), out[l][0], out[l].at(-1));
} catch (e) {
  console.log(e.message.slice(0, 500));
  await phone.page.screenshot({ path: "/tmp/scratch/web/fail.png" });
  console.log((await phone.page.locator("body").ariaSnapshot()).slice(0, 1800));
}
await browser.close();
await server.close();
