import { Button, Note } from "@/components/ui";
import type { Setup } from "@/hooks/setup/useSetup";

export function ResumedNote({ setup }: { setup: Setup }) {
  return (
    <Note
      text={setup.isResumed ? "The players that you added earlier are still here." : null}
      action={<Button kind="quiet" label="Start over" onPress={setup.startOver} />}
    />
  );
}
