import {
  lineupIds,
  playerNameSchema,
  type CommandOf,
  type Game,
  type SessionPlayer
} from "@pickleball/shared";
import { useState } from "react";

import { CandidateRows } from "@/components/players/CandidateRows";
import { toNewPlayer } from "@/components/players/pickedPlayer";
import { Button, Field, ListRow, RowGroup, Section, Segments, Sheet, Text, Unsaved } from "@/components/ui";
import { useSuggestions } from "@/hooks/setup/useSuggestions";
import { newId } from "@/platform/newId";

import { useLive } from "../LiveContext";
import { useLiveGame } from "../useLiveGame";

const WHEREABOUTS = { active: "Off court", resting: "Resting", left: "Had left" };
const MOST_LISTED = 20;
const REASONS = [
  { value: "left", label: "Leaving" },
  { value: "resting", label: "Taking a rest" }
] as const;

function IncomingSheet({ game: seen, outgoing }: { game: Game; outgoing: SessionPlayer }) {
  const { session, submit, close } = useLive();
  const { game, round } = useLiveGame(seen);
  const [outPresence, setOutPresence] = useState<"left" | "resting">("left");
  const [name, setName] = useState("");
  const [error, setError] = useState<string>();
  const { me, recent, members } = useSuggestions(name, session.players);

  const wanted = name.trim().toLowerCase();
  const isWanted = (it: { name: string }) => it.name.toLowerCase().includes(wanted);
  const onCourt = new Set(round?.games.flatMap(lineupIds));
  const free = session.players.filter(
    (it) =>
      !onCourt.has(it.id) && !it.former && (it.teamId ?? outgoing.teamId) === outgoing.teamId && isWanted(it)
  );
  const outsiders = [...(me && isWanted(me) ? [me] : []), ...members, ...(wanted ? recent : [])];

  const bringOn = (incoming: CommandOf<"substitute">["incoming"]) =>
    submit({ type: "substitute", gameId: game.id, outId: outgoing.id, incoming, outPresence });

  function bringOnTyped() {
    const [namesake, ...others] = free.filter((it) => it.name.toLowerCase() === wanted);
    if (others.length > 0) return setError("Several players have that name. Tap the right one.");
    if (namesake) return void bringOn(namesake.id);
    const guestName = playerNameSchema.safeParse(name);
    setError(guestName.error?.issues[0]?.message);
    if (guestName.success) void bringOn({ id: newId(), guestName: guestName.data });
  }

  return (
    <Sheet title={`Who comes on for ${outgoing.name}?`} onClose={close}>
      <Unsaved when={wanted !== ""} />
      <Segments label="Why they come off" options={REASONS} value={outPresence} onChange={setOutPresence} />
      <Field
        label="Name"
        hint="Search players and members, or type a new guest."
        autoCapitalize="words"
        autoCorrect={false}
        value={name}
        error={error}
        onChangeText={setName}
        onSubmitEditing={bringOnTyped}
        trailing={<Button label="Bring on" onPress={bringOnTyped} />}
      />
      {free.length > 0 && (
        <Section title="In this session">
          <RowGroup>
            {free.slice(0, MOST_LISTED).map((it) => (
              <ListRow
                key={it.id}
                title={it.name}
                detail={WHEREABOUTS[it.presence]}
                onPress={() => bringOn(it.id)}
              />
            ))}
          </RowGroup>
          {free.length > MOST_LISTED && (
            <Text tone="muted">Type a name to find any of {free.length - MOST_LISTED} more.</Text>
          )}
        </Section>
      )}
      {outsiders.length > 0 && (
        <Section title="From outside the session">
          <CandidateRows found={outsiders} onPick={(it) => bringOn(toNewPlayer({ ...it, id: newId() }))} />
        </Section>
      )}
    </Sheet>
  );
}

export function SubstituteSheet({ game: seen, outId }: { game: Game; outId?: string }) {
  const { session, nameOf, open, close } = useLive();
  const { game } = useLiveGame(seen);
  const outgoing = session.players.find((player) => player.id === outId);
  if (outgoing) return <IncomingSheet game={game} outgoing={outgoing} />;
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
