/* eslint-disable */
import { readFileSync, mkdirSync, rmSync, readdirSync } from "node:fs";
import { execSync } from "node:child_process";
import { startTestServer } from "./apps/api/tests/support/testServer.ts";
import { launchChromium, openPhone } from "./e2e/support/browser.ts";
export const server = await startTestServer();
export const browser = await launchChromium();
const axe = readFileSync("node_modules/axe-core/axe.min.js", "utf8");
const D = "/tmp/scratch/play/shots";
rmSync(D, { recursive: true, force: true });
mkdirSync(D, { recursive: true });
let n = 0;
export const MODES = {
  dark: { colorScheme: "dark" },
  light: {},
  big: { fontScale: 2 },
  tab: { viewport: { width: 820, height: 1100 } },
  wide: { viewport: { width: 1180, height: 780 }, colorScheme: "dark" },
  land: { viewport: { width: 740, height: 360 } }
};
export async function run(name, person, path, mode, steps) {
  const p: any = await openPhone(browser, server, { person, path, bypassCSP: true, ...MODES[mode] });
  p.context.setDefaultTimeout(7000);
  p.shot = async (s = "") => {
    await p.page.waitForTimeout(350);
    await p.page.screenshot({ path: `${D}/${mode}-${String(n++).padStart(3, "0")}.png` });
    if (!(await p.page.evaluate("!!window.axe"))) await p.page.evaluate(axe);
    const v: any = await p.page.evaluate(
      "axe.run({resultTypes:['violations'],rules:{'label-content-name-mismatch':{enabled:true}}}).then(r=>r.violations.filter(v=>/serious|critical/.test(v.impact)).map(v=>v.id+' '+v.nodes.length+' '+v.nodes[0].html.slice(0,110)))"
    );
    if (v.length) console.log("AXE", name, s, n - 1, v);
  };
  p.down = async () => {
    await p.page.evaluate(
      "document.querySelectorAll('div').forEach(d=>{if(getComputedStyle(d).overflowY=='auto')d.scrollTop+=d.clientHeight-40})"
    );
  };
  try {
    await p.page.getByRole("heading").first().waitFor({ timeout: 20000 });
    await p.page.waitForTimeout(400);
    await steps(p);
  } catch (e) {
    console.log("FAIL", name, mode, String(e).slice(0, 260));
    await p.shot("fail");
  }
  if (p.faults.length) console.log(name, p.faults);
  await p.context.close();
}
export async function done() {
  const g = {};
  for (const f of readdirSync(D).sort((a, b) => a.slice(-7).localeCompare(b.slice(-7)))) {
    const b = readFileSync(`${D}/${f}`);
    (g[b.readUInt32BE(16) + "x" + b.readUInt32BE(20)] ??= []).push(b.toString("base64"));
  }
  const page = await browser.newPage({ viewport: { width: 1850, height: 100 } });
  let k = 0;
  for (const [size, ims] of Object.entries<any>(g)) {
    const [w, h] = size.split("x").map(Number);
    const [c, r] = w < 400 ? [5, 2] : h > w ? [4, 2] : [3, 3];
    for (let s = 0; s < ims.length; s += c * r) {
      await page.setContent(
        `<body style="margin:0;background:#c0c;font-size:0">` +
          ims
            .slice(s, s + c * r)
            .map((b) => `<img style="width:${1850 / c - 10}px;margin:5px" src="data:image/png;base64,${b}">`)
            .join("")
      );
      await page.screenshot({ path: `${D}/s${k}.png`, fullPage: true });
      console.log("s" + k++, size);
    }
  }
  await browser.close();
  await server.close();
}
