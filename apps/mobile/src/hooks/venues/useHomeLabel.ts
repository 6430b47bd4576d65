import { toNearParam, type GeoPoint } from "@pickleball/shared";
import { skipToken } from "@reduxjs/toolkit/query";

import { usePlacesQuery } from "@/api/venuesApi";

export function useHomeLabel(home: GeoPoint | undefined): string | undefined {
  return usePlacesQuery(home ? { near: toNearParam(home) } : skipToken).currentData?.[0]?.label;
}
