import { peopleQuerySchema, type Person } from "@pickleball/shared";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState, type ComponentProps } from "react";

import { usePeopleQuery } from "@/api/accountApi";
import { Avatar, Field, ListRow, Loaded, Note, RowGroup } from "@/components/ui";
import { useMe } from "@/hooks/useMe";
import { useSettled } from "@/hooks/useSettled";

export function PersonRow({ person, ...rest }: { person: Person } & Partial<ComponentProps<typeof ListRow>>) {
  return (
    <ListRow
      title={person.displayName}
      detail={person.skill ? `Skill ${person.skill.toFixed(1)}` : undefined}
      leading={<Avatar person={person} />}
      {...rest}
    />
  );
}

interface Props {
  label?: string;
  except?: string[];
  onPick(person: Person): void;
}

export function PersonSearch({ label = "Find a player", except = [], onPick }: Props) {
  const me = useMe();
  const [text, setText] = useState("");
  const name = peopleQuerySchema.safeParse({ q: useSettled(text) }).data?.q;
  const query = usePeopleQuery(name ?? skipToken);

  function pick(person: Person) {
    setText("");
    onPick(person);
  }

  function showFound({ items }: { items: Person[] }) {
    const found = items.filter(({ id }) => id !== me.id && !except.includes(id));
    if (found.length === 0) return <Note text="No other player has that name. Check the spelling." />;
    return (
      <RowGroup>
        {found.map((person) => (
          <PersonRow key={person.id} person={person} onPress={() => pick(person)} />
        ))}
      </RowGroup>
    );
  }

  return (
    <>
      <Field
        label={label}
        placeholder="Type a name"
        autoCorrect={false}
        maxLength={40}
        value={text}
        onChangeText={setText}
      />
      {name && text ? <Loaded query={{ ...query, data: query.currentData }}>{showFound}</Loaded> : null}
    </>
  );
}
