import { SessionWizard } from "@/components/setup/SessionWizard";
import { SetupPage } from "@/components/setup/SetupPage";

export default function NewSessionPage() {
  return <SetupPage screen={SessionWizard} />;
}
