import { useState } from "react";

import { useMyDutiesQuery } from "@/api/personalDataApi";
import { Button, ConfirmSheet, Loaded, RowGroup, Screen, Section } from "@/components/ui";
import { useMyEvents } from "@/hooks/events/useMyEvents";
import { useTask } from "@/hooks/useTask";
import { useAppDispatch } from "@/store/hooks";
import { deleteMyAccount } from "@/store/leaveAccount";

import { DeletionTerms } from "./DeletionTerms";
import { DownloadMyData } from "./DownloadMyData";
import { DutyCard } from "./DutyCard";

export function DeletionForm({ name, onDeleted }: { name: string; onDeleted(): void }) {
  const dispatch = useAppDispatch();
  const duties = useMyDutiesQuery();
  const events = useMyEvents();
  const [successors, setSuccessors] = useState<Record<string, string>>({});
  const [isAsking, setAsking] = useState(false);
  const remove = useTask(() => dispatch(deleteMyAccount(successors)).then(onDeleted));

  return (
    <Screen
      title="Delete your account"
      subtitle={name && `Signed in as ${name}`}
      footer={
        <Button kind="danger" icon="trash-2" label="Delete my account" onPress={() => setAsking(true)} />
      }
    >
      <DeletionTerms />
      <Loaded query={duties}>
        {({ items }) =>
          items.length > 0 && (
            <Section title="What you run">
              {items.map((duty) => (
                <DutyCard
                  key={duty.id}
                  duty={duty}
                  eventTitle={events?.find(({ sessionId }) => sessionId === duty.id)?.title}
                  successorId={successors[duty.id]}
                  onChoose={(id) => setSuccessors({ ...successors, [duty.id]: id })}
                />
              ))}
            </Section>
          )
        }
      </Loaded>
      <RowGroup>
        <DownloadMyData />
      </RowGroup>
      {isAsking && (
        <ConfirmSheet
          destructive
          title="Are you sure?"
          message="Your account is deleted at once. This can't be undone."
          confirmLabel="Delete for good"
          cancelLabel="Keep my account"
          busy={remove.busy}
          error={remove.error}
          onConfirm={remove.run}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
