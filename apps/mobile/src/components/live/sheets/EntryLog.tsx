import type { Game } from "@pickleball/shared";

import { useScoreEntriesQuery } from "@/api/scoreEntriesApi";
import { Badge, ListRow, RowGroup, Section } from "@/components/ui";

import { useLive } from "../LiveContext";
import { describeEntry, describeScore } from "../wording";

/** Who entered what. The entry that stands is on the phone, and the earlier ones need a signal. */
export function EntryLog({ game }: { game: Game }) {
  const live = useLive();
  const { data } = useScoreEntriesQuery({ gameId: game.id, entryId: game.entryId });
  const others = (data?.items ?? []).filter((it) => it.id !== game.entryId && it.status !== "playing");
  const titleOf = (entry: Pick<Game, "status" | "scoreA" | "scoreB">) =>
    entry.status === "void" ? "Voided" : describeScore(entry);
  return (
    <Section title="Who entered what">
      <RowGroup>
        <ListRow
          title={titleOf(game)}
          detail={`Entered ${describeEntry(live, game)}`}
          trailing={game.status === "final" && <Badge tone="done" label="Counts" />}
        />
        {others.reverse().map((entry) => (
          <ListRow
            key={entry.id}
            tone="muted"
            title={titleOf(entry)}
            detail={`Entered ${describeEntry(live, entry, entry.enteredByName)}`}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
