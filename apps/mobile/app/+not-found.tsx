import { Empty, Screen } from "@/components/ui";

export default function NotFoundPage() {
  return (
    <Screen title="Not found">
      <Empty
        icon="compass"
        title="There is nothing at this address"
        hint="Check the link, or go back to Home."
      />
    </Screen>
  );
}
