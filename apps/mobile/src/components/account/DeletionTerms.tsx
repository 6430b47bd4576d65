import { ListRow, RowGroup } from "@/components/ui";

export function DeletionTerms() {
  return (
    <RowGroup>
      <ListRow
        icon="trash-2"
        title="What goes"
        detail="Your profile, photo, email address, passkeys, home point, messages, notices, memberships and places in coming events."
      />
      <ListRow
        icon="award"
        title="What stays"
        detail="The scores of games that you played, under a name like “Former player 1”, so that nobody else's results change. Venues that you added, and what other people typed, stay too."
      />
    </RowGroup>
  );
}
