import { Screen } from "@/components/ui";

export default function LeaguesPage() {
  return <Screen place="tab" title="Leagues" />;
}
