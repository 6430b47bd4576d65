import type { SessionFormat } from "../model/settings.ts";
import type { Format } from "./format.ts";
import { kingOfTheCourt } from "./kingOfTheCourt.ts";
import { americano, singles, smartOpen } from "./rotation.ts";
import { singleCourt } from "./singleCourt.ts";
import { teamPlay } from "./teams.ts";

export const FORMATS: Record<SessionFormat, Format> = {
  single_court: singleCourt,
  smart_open: smartOpen,
  americano,
  king_court: kingOfTheCourt,
  team_rally: teamPlay,
  singles
};

export const formatLabel = (format: SessionFormat) => FORMATS[format].label;
