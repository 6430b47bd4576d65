import type { League } from "@pickleball/shared";
import { useState } from "react";

import { usePeopleQuery } from "@/api/accountApi";
import { Field, IconButton, ListRow, Note, RowGroup } from "@/components/ui";
import { useSettled } from "@/hooks/useSettled";

const MOST_SUGGESTIONS = 5;

interface Props {
  admins: League["admins"];
  onChange(admins: League["admins"]): void;
}

export function AdminList({ admins, onChange }: Props) {
  const [typed, setTyped] = useState("");
  const sought = useSettled(typed.trim());
  const search = usePeopleQuery(sought, { skip: sought.length < 2 });
  const found = typed ? search.currentData?.items : undefined;
  const offered = found?.filter(({ id }) => !admins.some((it) => it.id === id)).slice(0, MOST_SUGGESTIONS);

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
      <Field
        label="Add an admin"
        placeholder="Search by name"
        maxLength={40}
        value={typed}
        onChangeText={setTyped}
      />
      <RowGroup>
        {offered?.map((person) => (
          <ListRow
            key={person.id}
            icon="user-plus"
            title={person.displayName}
            onPress={() => {
              onChange([...admins, person]);
              setTyped("");
            }}
          />
        ))}
      </RowGroup>
      {found?.length === 0 && <Note text="Nobody with an account has that name." />}
    </>
  );
}
