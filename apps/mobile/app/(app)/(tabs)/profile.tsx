import { Screen } from "@/components/ui";

export default function ProfilePage() {
  return <Screen place="tab" title="Profile" />;
}
