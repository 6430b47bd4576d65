export { ScoreboardScreen as default } from "@/components/scoreboard/ScoreboardScreen";
