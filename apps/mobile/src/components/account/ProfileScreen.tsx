import { router } from "expo-router";
import { useState } from "react";

import { HomePointRow } from "@/components/location/HomePointRow";
import { Button, ListRow, Note, RowGroup, Screen, Section, toastDone, Unsaved } from "@/components/ui";

import { DownloadMyData } from "./DownloadMyData";
import { ProfileFields } from "./ProfileFields";
import { SignOutSheet } from "./SignOutSheet";
import { useProfileForm } from "./useProfileForm";

export function ProfileScreen() {
  const form = useProfileForm(() => toastDone("Profile saved"));
  const [isLeaving, setLeaving] = useState(false);
  return (
    <Screen
      place="tab"
      title="Profile"
      footer={
        form.isChanged && (
          <>
            <Note tone="danger" text={form.save.error} />
            <Button kind="primary" label="Save" busy={form.save.busy} onPress={() => form.save.run()} />
          </>
        )
      }
    >
      <ProfileFields form={form} />
      <RowGroup>
        <HomePointRow />
      </RowGroup>
      <Section title="Account">
        <RowGroup>
          <ListRow icon="key" title="Passkeys" onPress={() => router.push("/passkeys")} />
          <ListRow icon="star" title="Subscription" onPress={() => router.push("/subscription")} />
          <ListRow icon="log-out" title="Sign out" onPress={() => setLeaving(true)} />
        </RowGroup>
      </Section>
      <Section title="Your data">
        <RowGroup>
          <ListRow icon="shield" title="Privacy" onPress={() => router.push("/privacy")} />
          <DownloadMyData />
          <ListRow
            icon="trash-2"
            tone="danger"
            title="Delete my account"
            onPress={() => router.push("/delete-account")}
          />
        </RowGroup>
      </Section>
      <Unsaved when={form.isChanged} />
      {isLeaving && <SignOutSheet onClose={() => setLeaving(false)} />}
    </Screen>
  );
}
