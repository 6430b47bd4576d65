import { Screen } from "@/components/ui";

export default function HomePage() {
  return <Screen place="tab" title="Home" />;
}
