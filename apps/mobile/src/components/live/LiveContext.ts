import type { Session } from "@pickleball/shared";
import { createContext, use, type ReactNode } from "react";

import type { useSession } from "@/hooks/session/useSession";
import type { useSessionCommands } from "@/hooks/session/useSessionCommands";

export interface Live extends ReturnType<typeof useSession>, ReturnType<typeof useSessionCommands> {
  session: Session;
  nameOf(id: string): string;
  /** Shows a sheet in place of any that is open. Give it ids, so that it reads the session as it changes. */
  open(sheet: ReactNode): void;
  close(): void;
  /** Closes the sheet if the command is taken. Otherwise the sheet stays, and a toast says why. */
  submit(intent: Parameters<Live["attempt"]>[0]): Promise<void>;
}

export const LiveContext = createContext<Live | null>(null);

export function useLive(): Live {
  const live = use(LiveContext);
  if (!live) throw new Error("useLive is for the parts of the session screen");
  return live;
}
