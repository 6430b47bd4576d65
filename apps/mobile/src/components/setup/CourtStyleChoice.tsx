import { listCourtStyles, type CourtStyle } from "@pickleball/shared";

import { Segments } from "@/components/ui";
import type { Setup } from "@/hooks/setup/useSetup";

import { findCourtStyle } from "./setupForm";

const LABELS: Record<CourtStyle, string> = {
  rotate: "Rotate partners",
  fixed_partners: "Keep partners",
  singles: "Singles",
  two_on_one: "Two against one"
};

/** How three or four people share a single court. */
export function CourtStyleChoice({ setup: { form, configure } }: { setup: Setup }) {
  const count = form.players.length;
  const styles = listCourtStyles(count);
  if (form.settings.format !== "single_court" || styles.length < 2) return null;
  const style = findCourtStyle(form);
  const options = styles.map((value) => ({
    value,
    label: value === "rotate" && count === 3 ? "Singles in turn" : LABELS[value]
  }));
  return (
    <Segments
      label="How to play"
      options={options}
      value={style}
      onChange={(courtStyle) => configure({ courtStyle })}
    />
  );
}
