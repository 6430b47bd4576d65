import { newSessionSchema, type SessionSettings } from "@pickleball/shared";
import { router } from "expo-router";
import { useState } from "react";

import { blankForm, toNewSession, type SetupForm } from "@/components/setup/setupForm";
import { useCreateSession } from "@/hooks/session/useCreateSession";
import { useRemembered } from "@/hooks/useRemembered";
import { useTask } from "@/hooks/useTask";

/** A setup screen's form. The phone keeps each change, so no way of leaving the screen loses it. */
export function useSetup(screen: "quickStart" | "wizard", copied?: SetupForm) {
  const [lastSettings, rememberSettings] = useRemembered<SessionSettings>(`${screen}Settings`);
  const [unfinished, keep] = useRemembered<SetupForm>(`${screen}Form`);
  const [form, setForm] = useState(() => copied ?? unfinished ?? blankForm(lastSettings));
  const [isResumed, setIsResumed] = useState(form === unfinished && form.players.length > 0);
  const createSession = useCreateSession();

  function change(part: Partial<SetupForm>) {
    const next = { ...form, ...part };
    setForm(next);
    if (!copied) keep(next);
  }

  const saving = useTask(async (final: SetupForm, start: boolean) => {
    const checked = newSessionSchema.safeParse(toNewSession(final));
    if (!checked.success) throw new Error(checked.error.issues[0]?.message);
    await createSession(checked.data, { start });
    rememberSettings({ ...final.settings, teamSchedule: "four_teams" });
    if (!copied) keep(undefined);
    router.replace(`/session/${checked.data.id}`);
  });

  return {
    form,
    change,
    configure: (settings: Partial<SessionSettings>) =>
      change({ settings: { ...form.settings, ...settings } }),
    saving,
    isResumed,
    startOver() {
      change(blankForm(lastSettings));
      setIsResumed(false);
    }
  };
}

export type Setup = ReturnType<typeof useSetup>;
