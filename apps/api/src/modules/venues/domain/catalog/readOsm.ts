import { MOST_VENUE_COURTS } from "@pickleball/shared";

import { groupNearby } from "../nearby.ts";
import { usableName } from "./names.ts";
import { readOsmFeatures, type OsmFeature } from "./osmFeatures.ts";
import { cleanText, positionFault, SAME_SITE_KM, type Site, type SiteFile } from "./site.ts";

const isYes = (tag: string | undefined) => tag !== undefined && !["no", "false", "0"].includes(tag);
const sportsOf = ({ tags }: OsmFeature) => tags.sport?.toLowerCase().split(/\s*[;,]\s*/) ?? [];

/** Anything else is a hall or a club, which names its courts but isn't one. */
const isCourt = ({ tags }: OsmFeature) =>
  tags.leisure ? tags.leisure === "pitch" : !tags.building && !tags.club && !tags.amenity;

function featureFault(feature: OsmFeature): string | undefined {
  const { access = "", pickleball } = feature.tags;
  if (!sportsOf(feature).includes("pickleball") && !isYes(pickleball)) return "not tagged for pickleball";
  return ["private", "no"].includes(access) ? "private" : positionFault(feature);
}

function taggedCourts({ tags }: OsmFeature): number | undefined {
  const count = Number(tags.courts);
  return Number.isInteger(count) && count > 0 && count <= MOST_VENUE_COURTS ? count : undefined;
}

function toSite(features: OsmFeature[]): Site {
  const courts = features.filter(isCourt);
  const grounds = features.filter((feature) => !isCourt(feature));
  const isShared = (court: OsmFeature) => sportsOf(court).includes("tennis");
  const count = (some: OsmFeature[]) => some.reduce((sum, court) => sum + (taggedCourts(court) ?? 1), 0);
  const mean = (axis: "lat" | "lng") =>
    Number((features.reduce((sum, feature) => sum + feature[axis], 0) / features.length).toFixed(5));
  const first = (read: (tags: OsmFeature["tags"]) => string | undefined) =>
    [...grounds, ...courts].map(({ tags }) => read(tags)).find(Boolean);
  const some = (holds: (tags: OsmFeature["tags"]) => boolean) =>
    features.some(({ tags }) => holds(tags)) || undefined;
  const isMapped = courts.length > 0;
  return {
    keys: features.map(({ key }) => key),
    lat: mean("lat"),
    lng: mean("lng"),
    name: first((tags) => usableName(cleanText(tags.name))),
    city: first((tags) => cleanText(tags["addr:city"])),
    courtCount: isMapped
      ? count(courts.filter((court) => !isShared(court)))
      : grounds.map(taggedCourts).find(Boolean),
    sharedCourtCount: isMapped ? count(courts.filter(isShared)) : undefined,
    indoor: some(
      (tags) =>
        isYes(tags.indoor) ||
        (isYes(tags.building) && tags.building !== "roof") ||
        tags.leisure === "sports_hall"
    ),
    lit: some((tags) => isYes(tags.lit)),
    membersOnly: some((tags) => tags.access === "members")
  };
}

/** Reads an export with one feature for each court, and joins the courts that lie side by side. */
export function readOsm(text: string): SiteFile {
  const file: SiteFile = { sites: [], skipped: [] };
  const usable = new Map<string, OsmFeature>();
  for (const feature of readOsmFeatures(text)) {
    const cause = usable.has(feature.key) ? "repeats an earlier feature" : featureFault(feature);
    if (cause) file.skipped.push({ cause, where: feature.key });
    else usable.set(feature.key, feature);
  }
  const byKey = [...usable.values()].sort((one, other) => (one.key < other.key ? -1 : 1));
  for (const features of groupNearby(byKey, SAME_SITE_KM)) {
    const site = toSite(features);
    const [{ key, tags }] = features;
    const isLone = (site.courtCount ?? 0) + (site.sharedCourtCount ?? 0) === 1 && features.length === 1;
    const isOpen = ["yes", "public", "permissive"].includes(tags.access ?? "");
    if (isLone && !site.name && !isOpen)
      file.skipped.push({ cause: "a lone unnamed court, most likely a back yard", where: key });
    else file.sites.push(site);
  }
  return file;
}
