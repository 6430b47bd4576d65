export { NewLeagueScreen as default } from "@/components/compete/league/NewLeagueScreen";
