import type { Group } from "@pickleball/shared";

import { useGroupsQuery } from "@/api/groupApi";
import { Button, Chip, Empty, Loaded, Note, Row, Section, Sheet, Text } from "@/components/ui";

import { toCandidate, type Candidate } from "./pickedPlayer";

interface Props {
  /** Those who are in already, and so are not offered. */
  taken: readonly Pick<Candidate, "profileId">[];
  error: string | null;
  /** False when they could not be added. */
  onAdd(candidates: Candidate[]): boolean;
  onClose(): void;
}

export function GroupPickSheet({ taken, error, onAdd, onClose }: Props) {
  const query = useGroupsQuery();

  function showGroup({ id, name, members }: Group) {
    const offered = members
      .filter((member) => !taken.some(({ profileId }) => profileId === member.id))
      .map(toCandidate);
    const addAll = (
      <Button kind="quiet" label={`Add all ${offered.length}`} onPress={() => onAdd(offered) && onClose()} />
    );
    return (
      <Section key={id} title={name} action={offered.length > 1 && addAll}>
        <Row wrap>
          {offered.map((it) => (
            <Chip key={it.profileId} icon="user-plus" label={it.name} onPress={() => onAdd([it])} />
          ))}
          {offered.length === 0 && <Text tone="muted">Everyone is in</Text>}
        </Row>
      </Section>
    );
  }

  const footer = (
    <>
      <Note tone="danger" text={error} />
      <Button label="Done" onPress={onClose} />
    </>
  );
  return (
    <Sheet title="From a group" onClose={onClose} footer={footer}>
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty
              icon="users"
              title="No groups yet"
              hint="Make one under Messages, and add all its players with one tap."
            />
          ) : (
            items.map(showGroup)
          )
        }
      </Loaded>
    </Sheet>
  );
}
