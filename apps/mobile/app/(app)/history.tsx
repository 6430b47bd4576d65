export { HistoryScreen as default } from "@/components/home/HistoryScreen";
