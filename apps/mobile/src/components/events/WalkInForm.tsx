import { playerNameSchema } from "@pickleball/shared";
import { useState } from "react";

import { Button, Field } from "@/components/ui";
import { useSessionCommands } from "@/hooks/session/useSessionCommands";
import { useTask } from "@/hooks/useTask";
import { newId } from "@/platform/newId";

/** A walk-in is a guest of the session, so adding one needs neither an account nor a signal. */
export function WalkInForm({ sessionId }: { sessionId: string }) {
  const [name, setName] = useState("");
  const { send } = useSessionCommands(sessionId);
  const add = useTask(async () => {
    const { data: guestName, error } = playerNameSchema.safeParse(name);
    if (error) throw new Error(error.issues[0]?.message);
    await send({ type: "addPlayers", players: [{ id: newId(), guestName }] });
    setName("");
  });
  return (
    <Field
      label="Walk-in's name"
      value={name}
      error={add.error}
      autoCapitalize="words"
      onChangeText={setName}
      onSubmitEditing={() => add.run()}
      trailing={
        <Button
          icon="user-plus"
          label="Add"
          aria-label="Add walk-in"
          busy={add.busy}
          onPress={() => add.run()}
        />
      }
    />
  );
}
