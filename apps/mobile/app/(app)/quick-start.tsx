import { QuickStartScreen } from "@/components/setup/QuickStartScreen";
import { SetupPage } from "@/components/setup/SetupPage";

export default function QuickStartPage() {
  return <SetupPage screen={QuickStartScreen} />;
}
