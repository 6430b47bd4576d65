import { formatTime } from "@/components/ui/formatTime";

export const countMembers = ({ length }: unknown[]) => (length === 1 ? "1 member" : `${length} members`);

const dayOf = (instant: string | number) => new Date(instant).toDateString();

export const isSameDay = (one: string | number, other: string | number) => dayOf(one) === dayOf(other);
export const showClock = (instant: string) => formatTime(instant, { timeStyle: "short" });
export const showDay = (instant: string) =>
  isSameDay(instant, Date.now()) ? "Today" : formatTime(instant, { dateStyle: "medium" });
export const showWhen = (instant: string) => (isSameDay(instant, Date.now()) ? showClock : showDay)(instant);
