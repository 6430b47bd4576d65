import { zodResolver } from "@hookform/resolvers/zod";
import { reportReasonSchema, type ChatMessage } from "@pickleball/shared";
import { setStringAsync } from "expo-clipboard";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";

import { useFileReportMutation, useSetBlockedMutation } from "@/api/chatApi";
import { ConfirmSheet, ListRow, Note, RowGroup, Sheet, toastDone, Unsaved } from "@/components/ui";
import { FormField } from "@/components/ui/FormField";
import { useIsBlocked } from "@/hooks/chat/useIsBlocked";
import { useTask } from "@/hooks/useTask";

export interface Subject {
  id: string;
  displayName: string;
  message?: ChatMessage;
}

interface Props {
  subject: Subject;
  onClose(): void;
  /** More rows, above reporting and blocking. */
  children?: ReactNode;
}

function ReportSheet({ subject: { id, displayName, message }, onClose }: Props) {
  const [fileReport] = useFileReportMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reportReasonSchema),
    defaultValues: { reason: "" }
  });
  const report = useTask(
    handleSubmit(async ({ reason }) => {
      await fileReport({ reason, ...(message ? { messageId: message.id } : { profileId: id }) }).unwrap();
      onClose();
      toastDone("Report sent");
    })
  );
  return (
    <ConfirmSheet
      title={message ? "Report this message" : `Report ${displayName}`}
      message={`This goes to the people who run the service. ${displayName} is not told.`}
      confirmLabel="Send report"
      busy={report.busy}
      error={report.error}
      onConfirm={report.run}
      onClose={onClose}
    >
      <FormField control={control} name="reason" label="What happened?" multiline />
      <Unsaved when={formState.isDirty} />
    </ConfirmSheet>
  );
}

/** What can be done about another player, or about one of their messages. */
export function PersonSheet({ subject, onClose, children }: Props) {
  const { id, displayName, message } = subject;
  const [isReporting, setReporting] = useState(false);
  const isBlocked = useIsBlocked(id);
  const [setBlocked] = useSetBlockedMutation();
  const task = useTask(async (work: Promise<unknown>, outcome: string) => {
    await work;
    onClose();
    toastDone(outcome);
  });
  const toggleBlock = () =>
    task.run(
      setBlocked({ id, isBlocked: !isBlocked }).unwrap(),
      `${displayName} is ${isBlocked ? "unblocked" : "blocked"}`
    );

  if (isReporting) return <ReportSheet subject={subject} onClose={onClose} />;
  return (
    <Sheet title={displayName} onClose={onClose}>
      <RowGroup>
        {children}
        {message && (
          <ListRow
            icon="copy"
            title="Copy text"
            onPress={() => task.run(setStringAsync(message.body), "Copied")}
          />
        )}
        <ListRow
          icon="flag"
          title={message ? "Report this message" : "Report"}
          onPress={() => setReporting(true)}
        />
        <ListRow
          icon="slash"
          tone={isBlocked ? undefined : "danger"}
          title={isBlocked ? "Unblock" : "Block"}
          detail={
            isBlocked
              ? undefined
              : "Hides their messages, and stops them writing to you or adding you to groups"
          }
          onPress={toggleBlock}
        />
      </RowGroup>
      <Note tone="danger" text={task.error} />
    </Sheet>
  );
}
