import { eventPath, readEventCode, UNKNOWN_EVENT_CODE } from "@pickleball/shared";
import { router, useLocalSearchParams } from "expo-router";
import { useRef, useState } from "react";

import { useLazyEventQuery } from "@/api/eventsApi";
import { Button, Field, Screen } from "@/components/ui";
import { useTask } from "@/hooks/useTask";

import { Scanner } from "./Scanner";

export function JoinScreen() {
  const { scan } = useLocalSearchParams<{ scan?: string }>();
  const [isScanning, setScanning] = useState(Boolean(scan));
  const [typed, setTyped] = useState("");
  const [findEvent] = useLazyEventQuery();
  const lastScan = useRef("");

  const open = useTask(async (text: string) => {
    const code = readEventCode(text);
    if (!code) throw new Error(UNKNOWN_EVENT_CODE);
    await findEvent(code).unwrap();
    router.replace(eventPath(code));
  });

  // The camera reports one QR many times a second.
  function takeScan(text: string) {
    if (text === lastScan.current) return;
    lastScan.current = text;
    setTyped(readEventCode(text) ?? typed);
    void open.run(text);
  }

  return (
    <Screen
      title="Join an event"
      footer={
        <Button
          kind="primary"
          label="Find event"
          busy={open.busy}
          disabled={!typed.trim()}
          onPress={() => open.run(typed)}
        />
      }
    >
      {isScanning && <Scanner onScan={takeScan} />}
      <Field
        label="Event code"
        hint="Six letters and digits, from the host."
        value={typed}
        error={open.error}
        autoFocus={!scan}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="go"
        style={{ fontSize: 24, letterSpacing: 4 }}
        onChangeText={setTyped}
        onSubmitEditing={() => open.run(typed)}
      />
      {!isScanning && <Button icon="camera" label="Scan QR" onPress={() => setScanning(true)} />}
    </Screen>
  );
}
