import { ok } from "../../support/client.ts";

export const inMinutes = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();

export const guests = (count) =>
  Array.from({ length: count }, (_, index) => ({ guestName: `Guest ${index + 1}` }));

/** A new session, posted as a code-only event for four that starts in half an hour. */
export async function postNewEvent(host, fields = {}, session = {}) {
  const { id: sessionId } = await ok(host.post("/sessions", { format: "americano", courts: 1, ...session }));
  return ok(
    host.post("/events", {
      sessionId,
      title: "Friday social",
      startsAt: inMinutes(30),
      capacity: 4,
      ...fields
    })
  );
}

export const join = (person, event) => person.post(`/events/${event.id}/entries`);

export const mark = (person, event, state, subject = person) =>
  person.put(`/events/${event.id}/entries/${subject.id}`, { state });

export const signUpMany = (server, count) =>
  Promise.all(Array.from({ length: count }, (_, index) => server.signUp(`Player ${index + 1}`)));
