import { useState } from "react";

import { LocationTroubleNote } from "@/components/location/LocationTroubleNote";
import { Button, Note } from "@/components/ui";
import { locateDevice } from "@/platform/location";

const INSTEAD = "Paste the coordinates instead.";

/** Gives the device's position to about 100 m, as text that the player can check before publishing it. */
export function AtTheCourtsButton({ onFound }: { onFound(coordinates: string): void }) {
  const [status, setStatus] = useState("unasked");

  async function locate() {
    setStatus("locating");
    const outcome = await locateDevice(true);
    if (outcome.status === "found" && outcome.approximate) return setStatus("approximate");
    setStatus(outcome.status);
    if (outcome.status === "found")
      onFound(`${outcome.point.lat.toFixed(3)}, ${outcome.point.lng.toFixed(3)}`);
  }

  return (
    <>
      <Button icon="crosshair" label="I'm at these courts" busy={status === "locating"} onPress={locate} />
      {status === "approximate" && (
        <Note tone="next" text={`Your location is too approximate to place a venue. ${INSTEAD}`} />
      )}
      <LocationTroubleNote status={status} instead={INSTEAD} />
    </>
  );
}
