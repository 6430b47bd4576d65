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

interface Props {
  count: number;
  style: CourtStyle;
  onChange(style: CourtStyle): void;
}

/** How three or four people share a single court. */
export function CourtStyleSegments({ count, style, onChange }: Props) {
  const styles = listCourtStyles(count);
  if (styles.length < 2) return null;
  const options = styles.map((value) => ({
    value,
    label: value === "rotate" && count === 3 ? "Singles in turn" : LABELS[value]
  }));
  return (
    <Segments<CourtStyle>
      label="How to play"
      options={options}
      value={styles.includes(style) ? style : "rotate"}
      onChange={onChange}
    />
  );
}

export function CourtStyleChoice({ setup: { form, configure } }: { setup: Setup }) {
  if (form.settings.format !== "single_court") return null;
  return (
    <CourtStyleSegments
      count={form.players.length}
      style={findCourtStyle(form)}
      onChange={(courtStyle) => configure({ courtStyle })}
    />
  );
}
