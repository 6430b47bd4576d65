export * from "./geo.ts";
export * from "./typedPoint.ts";
export * from "./units.ts";
export * from "./venue.ts";
export * from "./venueSearch.ts";
