import type { PostedEvent } from "@pickleball/shared";

import { formatTime } from "@/components/ui/formatTime";

/** In the device's time zone, which it names, since the reader may be travelling. */
export const describeStart = (instant: string | number) =>
  formatTime(instant, {
    weekday: "short",
    month: "short",
    day: "numeric",
    hour: "numeric",
    minute: "2-digit",
    timeZoneName: "short"
  });

export const describePlaces = (event: PostedEvent) => `${event.joinedCount} of ${event.capacity} joined`;

export function describeStanding({ status, myState, isHost }: PostedEvent) {
  if (status === "live") return { label: "Live", tone: "accentText" } as const;
  if (myState === "checked_in") return { label: "Checked in", tone: "done" } as const;
  if (myState === "joined") return { label: "Joined", tone: "done" } as const;
  if (status === "full") return { label: "Full", tone: "next" } as const;
  return { label: isHost ? "Hosting" : "Open", tone: "muted" } as const;
}
