export { TournamentScreen as default } from "@/components/compete/tournament/TournamentScreen";
