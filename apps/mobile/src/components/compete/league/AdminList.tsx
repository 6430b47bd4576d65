import type { League } from "@pickleball/shared";

import { PersonSearch } from "@/components/chat/PersonSearch";
import { IconButton, ListRow, RowGroup } from "@/components/ui";

interface Props {
  admins: League["admins"];
  onChange(admins: League["admins"]): void;
}

export function AdminList({ admins, onChange }: Props) {
  return (
    <>
      <RowGroup>
        {admins.map(({ id, displayName }) => (
          <ListRow
            key={id}
            title={displayName}
            trailing={
              <IconButton
                icon="x"
                label={`Remove ${displayName}`}
                onPress={() => onChange(admins.filter((it) => it.id !== id))}
              />
            }
          />
        ))}
      </RowGroup>
      <PersonSearch
        label="Add an admin"
        except={admins.map(({ id }) => id)}
        onPick={(person) => onChange([...admins, person])}
      />
    </>
  );
}
