import type { Settings } from "../settings.ts";

export interface Invocation {
  settings: Settings;
  args: string[];
  flags: string[];
}

interface Command {
  /** What follows the name. The arguments are checked against it: `[FILE]` may be left out, `[--flag]` is a flag. */
  usage?: string;
  summary: string;
  /** Loaded on demand, so that a command does not wait for the code of the others. */
  load(): Promise<{ run(invocation: Invocation): Promise<unknown> }>;
}

export const commands: Record<string, Command> = {
  serve: {
    summary: "Serve the API and the web app (the default)",
    load: () => import("./serve.ts")
  },
  demo: {
    summary: "Serve a sample club, on this machine only, and keep nothing",
    load: () => import("./demo.ts")
  },
  backup: {
    usage: "[FILE]",
    summary: "Save everything to a new file, or with - to standard output",
    load: () => import("./backup.ts")
  },
  restore: {
    usage: "FILE [--replace]",
    summary: "Load a backup, or with - standard input. --replace erases what is there",
    load: () => import("./restore.ts")
  },
  "import-venues": {
    usage: "FILE",
    summary: "Add and update venues from a CSV, Overpass JSON or GeoJSON",
    load: () => import("./importVenues.ts")
  },
  reports: {
    summary: "List what players have reported",
    load: () => import("./listReports.ts")
  },
  "close-report": {
    usage: "ID",
    summary: "Delete a report that has been dealt with",
    load: () => import("./closeReport.ts")
  }
};
