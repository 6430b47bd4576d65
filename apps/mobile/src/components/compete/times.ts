import { formatTime } from "@/components/ui/formatTime";

const CLOCK = { hour: "numeric", minute: "2-digit" } as const;

export const showClock = (instant: string) => formatTime(instant, CLOCK);

export const showDayAndClock = (instant: string) =>
  formatTime(instant, { weekday: "short", month: "short", day: "numeric", ...CLOCK });

/** The first such weekday after today, at the given time on this phone's clock. */
export function findNextWeekday(weekday: number, hour: number, minute = 0) {
  const date = new Date();
  date.setDate(date.getDate() + ((weekday - date.getDay() + 6) % 7) + 1);
  date.setHours(hour, minute, 0, 0);
  return date.toISOString();
}
