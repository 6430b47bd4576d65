import type { Feature } from "./feature.ts";
import { accountsFeature } from "./modules/accounts/index.ts";
import { chatFeature } from "./modules/chat/index.ts";
import { eventsFeature } from "./modules/events/index.ts";
import { leaguesFeature } from "./modules/leagues/index.ts";
import { noticesFeature } from "./modules/notices/index.ts";
import { sessionsFeature } from "./modules/sessions/index.ts";
import { tournamentsFeature } from "./modules/tournaments/index.ts";
import { venuesFeature } from "./modules/venues/index.ts";

/** A feature comes after those that it builds on. Deletion runs through the list backwards. */
export const features: readonly Feature[] = [
  accountsFeature,
  noticesFeature,
  venuesFeature,
  sessionsFeature,
  eventsFeature,
  chatFeature,
  leaguesFeature,
  tournamentsFeature
];
