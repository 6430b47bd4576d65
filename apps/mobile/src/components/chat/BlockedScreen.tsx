import { useBlockedPeopleQuery, useSetBlockedMutation } from "@/api/chatApi";
import { Button, Empty, Loaded, RowGroup, Screen, toastFailure } from "@/components/ui";

import { PersonRow } from "./PersonSearch";

export function BlockedScreen() {
  const query = useBlockedPeopleQuery();
  const [setBlocked] = useSetBlockedMutation();
  const unblock = (id: string) => setBlocked({ id, isBlocked: false }).unwrap().catch(toastFailure);
  return (
    <Screen title="Blocked players">
      <Loaded query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty
              icon="user-x"
              title="Nobody is blocked"
              hint="To block or report a player, tap one of their messages."
            />
          ) : (
            <RowGroup>
              {items.map((person) => (
                <PersonRow
                  key={person.id}
                  person={person}
                  trailing={<Button kind="quiet" label="Unblock" onPress={() => unblock(person.id)} />}
                />
              ))}
            </RowGroup>
          )
        }
      </Loaded>
    </Screen>
  );
}
