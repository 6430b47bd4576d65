import { pauseWhenHidden } from "@/components/shell/HiddenPause";
import { PageStack } from "@/components/shell/PageStack";
import { SignedIn } from "@/components/shell/SignedIn";

export default function SignedInLayout() {
  return (
    <SignedIn>
      <PageStack screenLayout={pauseWhenHidden} />
    </SignedIn>
  );
}
