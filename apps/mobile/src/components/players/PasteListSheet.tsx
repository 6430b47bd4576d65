import { MAX_SESSION_PLAYERS, readPastedPlayers } from "@pickleball/shared";
import { useMemo, useState } from "react";

import { Button, Chip, Field, Note, Row, Section, Sheet } from "@/components/ui";

import type { Candidate } from "./pickedPlayer";

const MOST_NOTES = 8;

interface Props {
  /** The picker keeps it, so that closing the sheet loses nothing. */
  text: string;
  onChangeText(text: string): void;
  findLimit(added: number): string | null;
  onAdd(candidates: Candidate[]): void;
  onClose(): void;
}

export function PasteListSheet({ text, onChangeText, findLimit, onAdd, onClose }: Props) {
  const { players: read, notes } = useMemo(() => readPastedPlayers(text), [text]);
  const [unticked, setUnticked] = useState<number[]>([]);
  const players = read.filter((_, index) => !unticked.includes(index));
  const limit = findLimit(players.length);
  const more = notes.length > MOST_NOTES ? [`and ${notes.length - MOST_NOTES} more`] : [];
  return (
    <Sheet
      title="Paste a list"
      onClose={onClose}
      footer={
        <>
          <Note tone="danger" text={limit} />
          <Button
            kind="primary"
            label={players.length === 1 ? "Add 1 player" : `Add ${players.length} players`}
            disabled={players.length === 0 || limit !== null}
            onPress={() => onAdd(players.map((player) => ({ ...player, profileId: null })))}
          />
        </>
      }
    >
      <Field
        label="List of players"
        hint="From a chat or a spreadsheet. A skill after a name is optional."
        placeholder={"1. Ann 3.5\n2. Bo\n3. Cy 4.0"}
        multiline
        autoFocus
        autoCorrect={false}
        value={text}
        onChangeText={(next) => {
          setUnticked([]);
          onChangeText(next);
        }}
        style={{ height: 132 }}
      />
      <Note tone="next" text={[...notes.slice(0, MOST_NOTES), ...more].join("\n")} />
      {read.length > 0 && read.length <= MAX_SESSION_PLAYERS && (
        <Section title="Tap anyone to leave them out">
          <Row wrap>
            {read.map(({ name, skill }, index) => {
              const isIn = !unticked.includes(index);
              return (
                <Chip
                  key={index}
                  icon={isIn ? "check" : "slash"}
                  label={skill ? `${name} · skill ${skill.toFixed(1)}` : name}
                  chosen={isIn}
                  onPress={() =>
                    setUnticked(isIn ? [...unticked, index] : unticked.filter((it) => it !== index))
                  }
                />
              );
            })}
          </Row>
        </Section>
      )}
    </Sheet>
  );
}
