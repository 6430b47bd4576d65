import { lineupIds, playerNameSchema, type CommandOf, type Game } from "@pickleball/shared";
import { useState } from "react";

import { Button, Field, ListRow, RowGroup, Section, Segments, Sheet } from "@/components/ui";
import { newId } from "@/platform/newId";

import { useLive } from "../LiveContext";
import { useLiveGame } from "../useLiveGame";

const WHEREABOUTS = { active: "Off court", resting: "Resting", left: "Had left" };

export function SubstituteSheet({ game: seen, outId }: { game: Game; outId?: string }) {
  const { session, nameOf, open, submit, close } = useLive();
  const { game, round } = useLiveGame(seen);
  const [outPresence, setOutPresence] = useState<"left" | "resting">("left");
  const [name, setName] = useState("");
  const [error, setError] = useState<string>();
  const outgoing = session.players.find((player) => player.id === outId);

  if (!outgoing) {
    return (
      <Sheet title="Who comes off?" onClose={close}>
        <RowGroup>
          {lineupIds(game).map((id) => (
            <ListRow
              key={id}
              title={nameOf(id)}
              onPress={() => open(<SubstituteSheet game={game} outId={id} />)}
            />
          ))}
        </RowGroup>
      </Sheet>
    );
  }

  const onCourt = new Set(round?.games.flatMap(lineupIds));
  const free = session.players.filter(
    (it) => !onCourt.has(it.id) && !it.former && (it.teamId ?? outgoing.teamId) === outgoing.teamId
  );
  const bringOn = (incoming: CommandOf<"substitute">["incoming"]) =>
    submit({ type: "substitute", gameId: game.id, outId: outgoing.id, incoming, outPresence });

  function bringOnGuest() {
    const guestName = playerNameSchema.safeParse(name);
    setError(guestName.error?.issues[0]?.message);
    if (guestName.success) void bringOn({ id: newId(), guestName: guestName.data });
  }

  return (
    <Sheet title={`Who comes on for ${outgoing.name}?`} onClose={close}>
      <Segments<typeof outPresence>
        label={`${outgoing.name} is`}
        options={[
          { value: "left", label: "Leaving" },
          { value: "resting", label: "Taking a rest" }
        ]}
        value={outPresence}
        onChange={setOutPresence}
      />
      <Field
        label="Someone new"
        placeholder="Their name"
        autoCapitalize="words"
        autoCorrect={false}
        value={name}
        error={error}
        onChangeText={setName}
        onSubmitEditing={bringOnGuest}
        trailing={<Button label="Bring on" onPress={bringOnGuest} />}
      />
      {free.length > 0 && (
        <Section title="In this session">
          <RowGroup>
            {free.map((it) => (
              <ListRow
                key={it.id}
                title={it.name}
                detail={WHEREABOUTS[it.presence]}
                onPress={() => bringOn(it.id)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
}
