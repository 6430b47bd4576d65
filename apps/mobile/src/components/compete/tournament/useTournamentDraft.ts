import { DEFAULT_COMPETITION_RULES, type NewTournament } from "@pickleball/shared";
import { useState } from "react";

import { useRemembered } from "@/hooks/useRemembered";
import { newId } from "@/platform/newId";

import { findNextWeekday } from "../times";

/** A team rally is the round robin of exactly four teams, with rally scoring. */
export type TournamentDraft = NewTournament & { isTeamRally: boolean };

export interface DraftProps {
  draft: TournamentDraft;
  change(fields: Partial<TournamentDraft>): void;
}

const SATURDAY = 6;

/** The tournament being built. It stays on this phone until it is published, so leaving loses nothing. */
export function useTournamentDraft() {
  const [saved, save] = useRemembered<TournamentDraft>("tournamentDraft");
  const [fresh] = useState<TournamentDraft>(() => ({
    ...DEFAULT_COMPETITION_RULES,
    id: newId(),
    name: "",
    kind: "round_robin",
    isTeamRally: false,
    teams: [],
    courts: 2,
    startsAt: findNextWeekday(SATURDAY, 9),
    slotMin: 20
  }));
  const draft = saved ?? fresh;
  return {
    draft,
    isSaved: saved !== undefined,
    change: (fields: Partial<TournamentDraft>) => save({ ...draft, ...fields }),
    forget: () => save(undefined)
  };
}
