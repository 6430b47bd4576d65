import { CameraView, useCameraPermissions } from "expo-camera";
import { useEffect, useState } from "react";
import { View } from "react-native";

import { Loading, Note } from "@/components/ui";
import { prepareScanner } from "@/platform/prepareScanner";
import { corner } from "@/theme";

const PROBLEMS = {
  denied: "Camera access is off. Type the code instead, or allow the camera in your settings.",
  broken: "The camera can't be used here. Type the code instead."
};

export function Scanner({ onScan }: { onScan(text: string): void }) {
  const [, askForCamera] = useCameraPermissions({ get: false });
  const [state, setState] = useState<"asking" | "ready" | keyof typeof PROBLEMS>("asking");
  useEffect(() => {
    Promise.all([askForCamera(), prepareScanner()]).then(
      ([{ granted }]) => setState(granted ? "ready" : "denied"),
      () => setState("broken")
    );
  }, [askForCamera]);

  if (state === "asking") return <Loading />;
  if (state !== "ready") return <Note tone="next" text={PROBLEMS[state]} />;
  return (
    <View aria-label="Camera" style={{ height: 280, borderRadius: corner.large, overflow: "hidden" }}>
      <CameraView
        style={{ flex: 1 }}
        facing="back"
        barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
        onBarcodeScanned={({ data }) => onScan(data)}
        onMountError={() => setState("broken")}
      />
    </View>
  );
}
