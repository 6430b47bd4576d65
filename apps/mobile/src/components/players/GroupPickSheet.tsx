import type { Group } from "@pickleball/shared";

import { useGroupsQuery } from "@/api/groupApi";
import { Empty, ListRow, Loaded, RowGroup, Sheet } from "@/components/ui";

import { toCandidate, type Candidate } from "./pickedPlayer";

interface Props {
  /** Those who are in already, and so are not added again. */
  taken: readonly Pick<Candidate, "profileId">[];
  onAdd(candidates: Candidate[]): void;
  onClose(): void;
}

export function GroupPickSheet({ taken, onAdd, onClose }: Props) {
  const query = useGroupsQuery();
  function showGroup({ id, name, members }: Group) {
    const missing = members.filter((member) => !taken.some(({ profileId }) => profileId === member.id));
    return missing.length === 0 ? (
      <ListRow key={id} icon="check" title={name} detail="Everyone is in" />
    ) : (
      <ListRow
        key={id}
        icon="users"
        title={name}
        detail={`Add ${missing.length} of ${members.length}`}
        onPress={() => onAdd(missing.map(toCandidate))}
      />
    );
  }

  return (
    <Sheet title="From a group" onClose={onClose}>
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty
              icon="users"
              title="No groups yet"
              hint="Make one under Messages, and add all its players with one tap."
            />
          ) : (
            <RowGroup>{items.map(showGroup)}</RowGroup>
          )
        }
      </Loaded>
    </Sheet>
  );
}
