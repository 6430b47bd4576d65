const formats = new Map<string, Intl.DateTimeFormat>();

/** As toLocaleString, which builds its formatter anew each time and so slows a list. */
export function formatTime(instant: string | number, options: Intl.DateTimeFormatOptions) {
  // A formatter keeps the zone that it was made in, and the phone may travel.
  const key = JSON.stringify([new Date().getTimezoneOffset(), options]);
  const format = formats.get(key) ?? new Intl.DateTimeFormat(undefined, options);
  formats.set(key, format);
  return format.format(new Date(instant));
}
