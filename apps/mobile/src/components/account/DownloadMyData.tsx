import { useGatherMyDataMutation } from "@/api/personalDataApi";
import { ListRow, toastFailure } from "@/components/ui";
import { saveJson } from "@/platform/saveJson";

export function DownloadMyData() {
  const [gather, { isLoading }] = useGatherMyDataMutation();
  const download = () => gather().unwrap().then(saveJson).catch(toastFailure);
  return (
    <ListRow
      icon="download"
      title="Download my data"
      detail={isLoading ? "Gathering it…" : undefined}
      onPress={download}
    />
  );
}
