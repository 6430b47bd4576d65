export { LeagueScreen as default } from "@/components/compete/league/LeagueScreen";
