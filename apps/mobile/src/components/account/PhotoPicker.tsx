import { useChangePhotoMutation } from "@/api/personalDataApi";
import { Avatar, Button, IconButton, Note, Row } from "@/components/ui";
import { useMe } from "@/hooks/useMe";
import { useTask } from "@/hooks/useTask";
import { pickPhoto } from "@/platform/pickPhoto";
import { profileChanged } from "@/store/account";
import { useAppDispatch } from "@/store/hooks";

export function PhotoPicker({ typedName }: { typedName: string }) {
  const { photoUrl } = useMe();
  const dispatch = useAppDispatch();
  const [changePhoto, { isLoading }] = useChangePhotoMutation();
  const change = useTask(async (action: "pick" | "remove") => {
    const upload = action === "pick" ? await pickPhoto() : null;
    if (upload || action === "remove") dispatch(profileChanged(await changePhoto(upload).unwrap()));
  });
  return (
    <>
      <Row gap={12}>
        <Avatar person={{ displayName: typedName.trim() || "?", photoUrl }} size={72} />
        <Button
          icon="camera"
          label={photoUrl ? "Change photo" : "Add a photo"}
          busy={isLoading}
          style={{ flexShrink: 1 }}
          onPress={() => change.run("pick")}
        />
        {photoUrl && (
          <IconButton icon="trash-2" tone="muted" label="Remove photo" onPress={() => change.run("remove")} />
        )}
      </Row>
      <Note tone="danger" text={change.error} />
    </>
  );
}
