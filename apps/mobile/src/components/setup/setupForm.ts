import {
  DEFAULT_SESSION_SETTINGS,
  listCourtStyles,
  sessionSettingsSchema,
  type NewSession,
  type Session,
  type SessionFormat,
  type SessionSettings,
  type SessionTeam
} from "@pickleball/shared";

import { toNewPlayer, type PickedPlayer } from "@/components/players/pickedPlayer";
import { newId } from "@/platform/newId";

export interface SetupForm {
  settings: SessionSettings;
  players: PickedPlayer[];
  teams: SessionTeam[];
}

const RALLY_TEAMS = 4;

export function withFormat(settings: SessionSettings, format: SessionFormat): SessionSettings {
  if (format === settings.format) return settings;
  const fresh = { ...settings, format, courts: settings.format === "single_court" ? 2 : settings.courts };
  if (format === "single_court") return { ...fresh, courts: 1 };
  if (format !== "team_rally") return fresh;
  return { ...fresh, courts: Math.min(2, fresh.courts), rally: true, roundLimit: null, timeLimitMin: null };
}

export const blankForm = (settings = DEFAULT_SESSION_SETTINGS): SetupForm => ({
  settings: { ...settings, theme: null },
  players: [],
  teams: []
});

export function copyForm(session: Session): SetupForm {
  const kept = session.players.filter((player) => !player.former);
  return {
    settings: sessionSettingsSchema.parse(session),
    players: kept
      .filter(
        (it, index) => !it.profileId || kept.findIndex((other) => other.profileId === it.profileId) === index
      )
      .map(({ id, profileId, name, skill, teamId }) => ({ id, profileId, name, skill, teamId })),
    teams: session.teams
  };
}

/** Whoever has no team yet joins the smallest, strongest player first, and the weakest team among equals. */
export function fillTeams(form: SetupForm): SetupForm {
  const teams = form.teams.length
    ? form.teams
    : Array.from({ length: RALLY_TEAMS }, (_, index) => ({ id: newId(), name: `Team ${index + 1}` }));
  const players = form.players.map((player) => ({ ...player }));
  const strength = (player: PickedPlayer) => player.skill ?? 3.5;
  for (const player of players.filter((it) => !it.teamId).sort((a, b) => strength(b) - strength(a))) {
    const loads = teams.map(({ id }) => {
      const members = players.filter((it) => it.teamId === id);
      return { id, size: members.length, skill: members.reduce((sum, it) => sum + strength(it), 0) };
    });
    player.teamId = loads.sort((a, b) => a.size - b.size || a.skill - b.skill)[0]?.id;
  }
  return { ...form, teams, players };
}

export const findCourtStyle = ({ settings, players }: SetupForm) =>
  listCourtStyles(players.length).find((style) => style === settings.courtStyle) ?? "rotate";

export function toNewSession(form: SetupForm): NewSession {
  const hasTeams = form.settings.format === "team_rally";
  const { players, teams } = hasTeams ? fillTeams(form) : form;
  return {
    ...form.settings,
    id: newId(),
    courtStyle: findCourtStyle(form),
    teamSchedule: hasTeams ? form.settings.teamSchedule : "four_teams",
    players: players.map((player) => toNewPlayer(hasTeams ? player : { ...player, teamId: null })),
    teams: hasTeams ? teams : undefined
  };
}
