import type { Db } from "./database/types.ts";
import { createProfileStore } from "./modules/accounts/infrastructure/profileStore.ts";
import { createSignInStore } from "./modules/accounts/infrastructure/signInStore.ts";
import { createConversationStore } from "./modules/chat/infrastructure/conversationStore.ts";
import { createMessageStore } from "./modules/chat/infrastructure/messageStore.ts";
import { createSafetyStore } from "./modules/chat/infrastructure/safetyStore.ts";
import { createEntryStore } from "./modules/events/infrastructure/entryStore.ts";
import { createEventStore } from "./modules/events/infrastructure/eventStore.ts";
import { createLeagueStore } from "./modules/leagues/infrastructure/leagueStore.ts";
import { createNoticeStore } from "./modules/notices/infrastructure/noticeStore.ts";
import { createRallyStore } from "./modules/sessions/infrastructure/rallyStore.ts";
import { createSessionListStore } from "./modules/sessions/infrastructure/sessionListStore.ts";
import { createSessionLogStore } from "./modules/sessions/infrastructure/sessionLogStore.ts";
import { createSessionStore } from "./modules/sessions/infrastructure/sessionStore.ts";
import { createTournamentStore } from "./modules/tournaments/infrastructure/tournamentStore.ts";
import { createCatalogStore } from "./modules/venues/infrastructure/catalogStore.ts";
import { createVenueStore } from "./modules/venues/infrastructure/venueStore.ts";

export function createStores(db: Db) {
  return {
    profiles: createProfileStore(db),
    conversations: createConversationStore(db),
    messages: createMessageStore(db),
    safety: createSafetyStore(db),
    leagues: createLeagueStore(db),
    tournaments: createTournamentStore(db),
    catalog: createCatalogStore(db),
    venues: createVenueStore(db),
    events: createEventStore(db),
    eventEntries: createEntryStore(db),
    notices: createNoticeStore(db),
    rallies: createRallyStore(db),
    sessions: createSessionStore(db),
    sessionLists: createSessionListStore(db),
    sessionLog: createSessionLogStore(db),
    signIns: createSignInStore(db)
  };
}

export type Stores = ReturnType<typeof createStores>;
