import { findPlayerLimit, readPastedPlayers } from "@pickleball/shared";
import { useImperativeHandle, useState, type Ref } from "react";

import { Button, Chip, Column, Field, Row, Section, Unsaved } from "@/components/ui";
import { useSuggestions } from "@/hooks/setup/useSuggestions";
import { newId } from "@/platform/newId";

import { CandidateRows } from "./CandidateRows";
import { GroupPickSheet } from "./GroupPickSheet";
import { PasteListSheet } from "./PasteListSheet";
import { PickedList } from "./PickedList";
import { describeAdd, type Candidate, type PickedPlayer } from "./pickedPlayer";

const FEW_RECENT = 6;

export interface PlayerPickerHandle {
  /** Call it before moving on. It adds a name that is still in the box and gives the list, or null to stay. */
  settle(): PickedPlayer[] | null;
}

interface Props {
  players: PickedPlayer[];
  onChange(players: PickedPlayer[]): void;
  /** Why so many can't be picked, if so. */
  findLimit?(count: number): string | null;
  /** People who are there already, and so are not offered. */
  present?: readonly Omit<Candidate, "skill">[];
  ref?: Ref<PlayerPickerHandle>;
}

const findSessionLimit = (count: number) => findPlayerLimit("smart_open", count);

export function PlayerPicker({ players, onChange, findLimit = findSessionLimit, present = [], ref }: Props) {
  const [typed, setTyped] = useState("");
  const [pasted, setPasted] = useState("");
  const [error, setError] = useState<string | null>(null);
  const [addedId, setAddedId] = useState<string>();
  const [isPasting, setIsPasting] = useState(false);
  const [showsGroups, setShowsGroups] = useState(false);
  const [showsAll, setShowsAll] = useState(false);
  const { me, recent, members } = useSuggestions(typed, [...present, ...players]);

  function change(next: PickedPlayer[]) {
    setError(null);
    onChange(next);
    return next;
  }

  function add(candidates: Candidate[]) {
    const limit = findLimit(players.length + candidates.length);
    setError(limit);
    if (limit) return null;
    const added = candidates.map((it) => ({ ...it, id: newId() }));
    setAddedId(added.at(-1)?.id);
    return change([...players, ...added]);
  }

  function addSearched(candidates: Candidate[]) {
    const next = add(candidates);
    if (next) setTyped("");
    return next;
  }

  function addTyped() {
    if (!typed.trim()) return players;
    const read = readPastedPlayers(typed, { isTyped: true });
    const problem = read.notes[0] ?? (read.players.length === 0 ? "A name needs a letter" : null);
    if (!problem) return addSearched(read.players.map((player) => ({ ...player, profileId: null })));
    setError(problem.replace(/^Line 1: /, "Check the name: "));
    return null;
  }

  useImperativeHandle(ref, () => ({
    settle() {
      if (!pasted.trim()) return addTyped();
      setIsPasting(true);
      return null;
    }
  }));

  return (
    <Column>
      <Unsaved when={(typed + pasted).trim() !== ""} />
      <Field
        label="Player name"
        // The list is under the keyboard, so this is where an add shows.
        hint={describeAdd(addedId, players, present)}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        // The web build doesn't know submitBehavior.
        blurOnSubmit={false}
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={addTyped}
        trailing={<Button label="Add" icon="plus" onPress={addTyped} />}
      />
      <CandidateRows found={members} onPick={(member) => addSearched([member])} />
      <Row wrap>
        {me && <Chip icon="user" label="Add me" onPress={() => add([me])} />}
        <Chip icon="users" label="From a group" onPress={() => setShowsGroups(true)} />
        <Chip icon="clipboard" label="Paste a list" onPress={() => setIsPasting(true)} />
      </Row>
      {recent.length > 0 && (
        <Section title="Recent">
          <Row wrap>
            {(showsAll ? recent : recent.slice(0, FEW_RECENT)).map((it) => (
              <Chip
                key={it.profileId ?? it.name}
                icon={it.profileId ? "user-plus" : "plus"}
                label={it.name}
                onPress={() => addSearched([it])}
              />
            ))}
            {!showsAll && recent.length > FEW_RECENT && (
              <Chip label={`${recent.length - FEW_RECENT} more`} onPress={() => setShowsAll(true)} />
            )}
          </Row>
        </Section>
      )}
      {players.length > 0 && (
        <Section title={players.length === 1 ? "1 player" : `${players.length} players`}>
          <PickedList players={players} onChange={change} />
        </Section>
      )}
      {showsGroups && (
        <GroupPickSheet
          taken={[...present, ...players]}
          error={error}
          onAdd={(candidates) => add(candidates) !== null}
          onClose={() => setShowsGroups(false)}
        />
      )}
      {isPasting && (
        <PasteListSheet
          text={pasted}
          onChangeText={setPasted}
          findLimit={(added) => findLimit(players.length + added)}
          onAdd={(candidates) => {
            add(candidates);
            setPasted("");
            setIsPasting(false);
          }}
          onClose={() => setIsPasting(false)}
        />
      )}
    </Column>
  );
}
