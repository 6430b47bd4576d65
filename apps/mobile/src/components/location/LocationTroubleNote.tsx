import { Button, Note } from "@/components/ui";
import { openLocationSettings } from "@/platform/location";
import type { LocationTrouble } from "@/platform/locationOutcome";

import { LOCATION_TROUBLES } from "./troubles";

export const isTrouble = (status: string): status is LocationTrouble => status in LOCATION_TROUBLES;

/** Why there is no position, and what to do `instead`. Nothing when all is well. */
export function LocationTroubleNote({ status, instead }: { status: string; instead: string }) {
  if (!isTrouble(status)) return null;
  return (
    <>
      <Note tone="next" text={`${LOCATION_TROUBLES[status]} ${instead}`} />
      {status === "blocked" && openLocationSettings && (
        <Button icon="settings" label="Open Settings" onPress={openLocationSettings} />
      )}
    </>
  );
}
