import { isSessionHost, isSessionMember, Refusal, type Session } from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";

export const noSuchSession = () => new Refusal("not_found", "No such session");

export async function maySeeSession(deps: Deps, session: Session, viewerId: string) {
  if (isSessionMember(session, viewerId)) return true;
  for (const { sessionHooks } of deps.features) {
    if (await sessionHooks?.maySee?.(deps, session.id, viewerId)) return true;
  }
  return false;
}

export async function findVisibleSession(deps: Deps, id: string | undefined, viewerId: string) {
  const session = id ? await deps.stores.sessions.find(id) : undefined;
  return session && (await maySeeSession(deps, session, viewerId)) ? session : undefined;
}

/** A stranger is told the same as if it did not exist. */
export async function readSession(deps: Deps, id: string, viewerId: string) {
  const session = await findVisibleSession(deps, id, viewerId);
  if (!session) throw noSuchSession();
  return session;
}

export async function readHostedSession(deps: Deps, id: string, viewerId: string) {
  const session = await readSession(deps, id, viewerId);
  if (!isSessionHost(session, viewerId)) throw new Refusal("forbidden", "Only the host can do that");
  return session;
}
