export { TournamentWizard as default } from "@/components/compete/tournament/TournamentWizard";
