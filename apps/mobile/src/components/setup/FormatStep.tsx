import { formatLabel, SESSION_FORMATS, type SessionFormat } from "@pickleball/shared";

import { ChoiceCards, type IconName } from "@/components/ui";
import type { Setup } from "@/hooks/setup/useSetup";

import { ResumedNote } from "./ResumedNote";
import { withFormat } from "./setupForm";

const ABOUT: Record<SessionFormat, { icon: IconName; detail: string }> = {
  single_court: { icon: "square", detail: "Two to four players on one court" },
  smart_open: { icon: "shuffle", detail: "New partners, even games and fair sit-outs" },
  americano: { icon: "refresh-cw", detail: "Partners rotate, and you keep your points" },
  king_court: { icon: "chevrons-up", detail: "Winners move up, losers move down" },
  team_rally: { icon: "users", detail: "Four teams each play the others once" },
  singles: { icon: "user", detail: "One against one, with new opponents" }
};

const OPTIONS = SESSION_FORMATS.map((value) => ({ value, label: formatLabel(value), ...ABOUT[value] }));

export function FormatStep({ setup }: { setup: Setup }) {
  const { settings } = setup.form;
  return (
    <>
      <ResumedNote setup={setup} />
      <ChoiceCards
        label="Format"
        options={OPTIONS}
        value={settings.format}
        onChange={(format) => setup.configure(withFormat(settings, format))}
      />
    </>
  );
}
