import { useState } from "react";

import { Button, Sheet, Text } from "@/components/ui";
import { usePointInUse } from "@/hooks/venues/usePointInUse";
import { useAppDispatch } from "@/store/hooks";
import { findDevice, locationSlice } from "@/store/locationSlice";

import { HomePointFields } from "./HomePointFields";
import { isTrouble, LocationTroubleNote } from "./LocationTroubleNote";

/** Says why before the system asks for permission, and offers the home point instead. */
export function PointSheet({ onClose }: { onClose(): void }) {
  const dispatch = useAppDispatch();
  const { device, home } = usePointInUse();
  const [isSettingHome, setSettingHome] = useState(false);

  async function locate() {
    if ((await dispatch(findDevice()).unwrap()).status === "found") onClose();
  }

  function chooseHome() {
    dispatch(locationSlice.actions.setDeviceAside());
    onClose();
  }

  return (
    <Sheet title={isSettingHome ? "Home point" : "What's near you"} onClose={onClose}>
      {isSettingHome ? (
        <HomePointFields onSaved={chooseHome} />
      ) : (
        <>
          <Text>
            Your location finds the courts and events closest to you. It is used only while the app is open,
            rounded to about half a mile, and never saved.
          </Text>
          <LocationTroubleNote
            status={device.status}
            instead="You can use a home point, or search by town or ZIP code."
          />
          <Button
            kind="primary"
            icon="navigation"
            label={isTrouble(device.status) ? "Try again" : "Use my location"}
            busy={device.status === "locating"}
            onPress={locate}
          />
          {home && <Button icon="home" label="Use my home point" onPress={chooseHome} />}
          <Button
            label={home ? "Change home point" : "Set a home point"}
            onPress={() => setSettingHome(true)}
          />
        </>
      )}
    </Sheet>
  );
}
