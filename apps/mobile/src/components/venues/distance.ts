import { distanceUnitFor, formatDistance } from "@pickleball/shared";

export const DISTANCE_UNIT = distanceUnitFor(Intl.DateTimeFormat().resolvedOptions().locale);

export const showDistance = (km: number) => formatDistance(km, DISTANCE_UNIT);
