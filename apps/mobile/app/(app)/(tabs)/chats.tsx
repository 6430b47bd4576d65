import { Screen } from "@/components/ui";

export default function MessagesPage() {
  return <Screen place="tab" title="Messages" />;
}
