import { useState } from "react";

import { ListRow, Sheet } from "@/components/ui";
import { useHomeLabel } from "@/hooks/venues/useHomeLabel";
import { usePointInUse } from "@/hooks/venues/usePointInUse";

import { HomePointFields } from "./HomePointFields";

export function HomePointRow() {
  const { home } = usePointInUse();
  const label = useHomeLabel(home);
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <ListRow
        icon="home"
        title="Home point"
        detail={home ? (label ?? "Set") : "Finds courts and events when location is off"}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title="Home point" onClose={close}>
          <HomePointFields onSaved={close} />
        </Sheet>
      )}
    </>
  );
}
