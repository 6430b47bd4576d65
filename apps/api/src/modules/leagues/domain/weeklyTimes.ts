const WEEK_MS = 7 * 24 * 3_600_000;

/** Gives what the clocks in a zone show at a time, written as if that were UTC. */
function openClock(timeZone: string) {
  const format = new Intl.DateTimeFormat("sv-SE", { timeZone, dateStyle: "short", timeStyle: "medium" });
  return (time: number) => Date.parse(`${format.format(time).replace(" ", "T")}Z`) + (time % 1000);
}

export const findWeekday = (instant: string, timeZone: string) =>
  new Date(openClock(timeZone)(Date.parse(instant))).getUTCDay();

/** The same time on the clock some weeks later, whatever daylight saving does in between. */
export function addWeeks(instant: string, weeks: number, timeZone: string): string {
  const readClock = openClock(timeZone);
  const wanted = readClock(Date.parse(instant)) + weeks * WEEK_MS;
  const correct = (guess: number) => guess + wanted - readClock(guess);
  // The first correction can itself step over the change of clocks.
  return new Date(correct(correct(Date.parse(instant) + weeks * WEEK_MS))).toISOString();
}
