import { KM_PER_MILE } from "@pickleball/shared";
import { ScrollView } from "react-native";

import { Chip } from "@/components/ui";
import { PAGE_PADDING } from "@/theme";

import { showDistance } from "./distance";

export interface Filters {
  indoor?: true;
  lit?: true;
  minCourts?: number;
  withinKm?: number;
}

const CLOSE_KM = 10 * KM_PER_MILE;
const CHIPS = [
  ["Indoor", "indoor", true],
  ["Lit", "lit", true],
  ["4+ courts", "minCourts", 4],
  [`Within ${showDistance(CLOSE_KM)}`, "withinKm", CLOSE_KM]
] as const;

interface Props {
  filters: Filters;
  hasPoint: boolean;
  onChange(filters: Filters): void;
}

export function VenueFilters({ filters, hasPoint, onChange }: Props) {
  return (
    <ScrollView
      horizontal
      style={{ marginHorizontal: -PAGE_PADDING }}
      contentContainerStyle={{ gap: 6, paddingHorizontal: PAGE_PADDING }}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      {CHIPS.filter(([, name]) => hasPoint || name !== "withinKm").map(([label, name, value]) => (
        <Chip
          key={name}
          label={label}
          chosen={Boolean(filters[name])}
          style={{ paddingHorizontal: 10 }}
          onPress={() => onChange({ ...filters, [name]: filters[name] ? undefined : value })}
        />
      ))}
    </ScrollView>
  );
}
