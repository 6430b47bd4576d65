import { playerNameSchema } from "@pickleball/shared";

import { Button, Field } from "@/components/ui";
import { useSessionCommands } from "@/hooks/session/useSessionCommands";
import { useTask } from "@/hooks/useTask";
import { newId } from "@/platform/newId";

interface Props {
  sessionId: string;
  name: string;
  onChange(name: string): void;
}

/** A walk-in is a guest of the session, so adding one needs neither an account nor a signal. */
export function WalkInForm({ sessionId, name, onChange }: Props) {
  const { send } = useSessionCommands(sessionId);
  const add = useTask(async () => {
    const { data: guestName, error } = playerNameSchema.safeParse(name);
    if (error) throw new Error(error.issues[0]?.message);
    await send({ type: "addPlayers", players: [{ id: newId(), guestName }] });
    onChange("");
  });
  return (
    <Field
      hideLabel
      label="Find a name, or add a walk-in"
      placeholder="Find, or add a walk-in"
      value={name}
      error={add.error}
      autoCapitalize="words"
      autoCorrect={false}
      onChangeText={onChange}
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
