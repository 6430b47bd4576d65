// Reads a JSON array of nights on standard input and prints their draws. See docs/pairing.md.
import { json } from "node:stream/consumers";

import { playNight, type NightRequest } from "./playNight.ts";

const nights = (await json(process.stdin)) as NightRequest[];
console.log(JSON.stringify(nights.map(playNight)));
