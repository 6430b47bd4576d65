import { useState } from "react";

import { ChoiceCards, ConfirmSheet, Note } from "@/components/ui";
import { useTask } from "@/hooks/useTask";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { signOut } from "@/store/leaveAccount";
import { selectUnsyncedCount } from "@/sync/syncSlice";

import { returnHome } from "./returnHome";

const PLACES = [
  { value: false, label: "This device" },
  { value: true, label: "Everywhere", detail: "Also every other phone and browser" }
];

export function SignOutSheet({ onClose }: { onClose(): void }) {
  const dispatch = useAppDispatch();
  const unsynced = useAppSelector(selectUnsyncedCount);
  const [everywhere, setEverywhere] = useState(false);
  const leave = useTask(async () => {
    await dispatch(signOut(everywhere));
    returnHome();
  });
  const waiting = unsynced === 1 ? "1 score or change hasn't" : `${unsynced} scores or changes haven't`;
  return (
    <ConfirmSheet
      title="Sign out?"
      message="What this device keeps for you is cleared. Your account stays."
      confirmLabel={unsynced > 0 ? "Discard and sign out" : "Sign out"}
      destructive={unsynced > 0}
      busy={leave.busy}
      error={leave.error}
      onConfirm={leave.run}
      onClose={onClose}
    >
      {unsynced > 0 && (
        <Note
          tone="next"
          text={`${waiting} reached the server, and will be lost. Find a signal first to lose nothing.`}
        />
      )}
      <ChoiceCards label="Where" options={PLACES} value={everywhere} onChange={setEverywhere} />
    </ConfirmSheet>
  );
}
