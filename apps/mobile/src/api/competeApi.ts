import type {
  League,
  LeagueDetails,
  LeagueSummary,
  NewLeague,
  NewTournament,
  Page,
  Roster,
  StandingRow,
  Tournament
} from "@pickleball/shared";

import { api, byCursor } from "./api";
import type { ServerCall } from "./callServer";

/** Each of these answers with the whole league. */
type LeagueChange = { leagueId: string } & (
  | { type: "edit"; details: LeagueDetails }
  | { type: "saveTeam"; team: Roster }
  | { type: "removeTeam"; teamId: string }
  | { type: "moveWeek"; week: number; startsAt: string }
  | { type: "addWeek" | "startWeek" | "cancelWeek"; week: number }
);

function toCall(change: LeagueChange): ServerCall {
  const league = `/leagues/${change.leagueId}`;
  switch (change.type) {
    case "edit":
      return { method: "PATCH", path: league, body: change.details };
    case "saveTeam":
      return { method: "PUT", path: `${league}/teams/${change.team.id}`, body: change.team };
    case "removeTeam":
      return { method: "DELETE", path: `${league}/teams/${change.teamId}` };
    case "addWeek":
      return { method: "POST", path: `${league}/weeks`, body: { week: change.week } };
    case "moveWeek":
      return { method: "PATCH", path: `${league}/weeks/${change.week}`, body: { startsAt: change.startsAt } };
    case "startWeek":
      return { method: "POST", path: `${league}/weeks/${change.week}/start` };
    case "cancelWeek":
      return { method: "POST", path: `${league}/weeks/${change.week}/cancel` };
  }
}

const competeApi = api.injectEndpoints({
  endpoints: (build) => ({
    leagues: build.infiniteQuery<Page<LeagueSummary>, void, string | null>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({ path: "/leagues", query: { cursor } }),
      providesTags: ["Leagues"]
    }),
    league: build.query<League, string>({
      query: (id) => `/leagues/${id}`,
      providesTags: ["League", "Leagues"]
    }),
    leagueStandings: build.query<Page<StandingRow>, string>({
      query: (id) => `/leagues/${id}/standings`,
      providesTags: ["League"]
    }),
    createLeague: build.mutation<League, NewLeague>({
      query: (body) => ({ method: "POST", path: "/leagues", body }),
      invalidatesTags: ["Leagues"]
    }),
    changeLeague: build.mutation<League, LeagueChange>({
      query: toCall,
      invalidatesTags: ["League", "Leagues"]
    }),
    tournaments: build.infiniteQuery<Page<Tournament>, void, string | null>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({ path: "/tournaments", query: { cursor } }),
      providesTags: ["Tournaments"]
    }),
    tournament: build.query<Tournament, string>({ query: (id) => `/tournaments/${id}` }),
    publishTournament: build.mutation<Tournament, NewTournament>({
      query: (body) => ({ method: "POST", path: "/tournaments", body }),
      invalidatesTags: ["Tournaments"]
    })
  })
});

export const {
  useLeaguesInfiniteQuery,
  useLeagueQuery,
  useLeagueStandingsQuery,
  useCreateLeagueMutation,
  useChangeLeagueMutation,
  useTournamentsInfiniteQuery,
  useTournamentQuery,
  usePublishTournamentMutation
} = competeApi;
