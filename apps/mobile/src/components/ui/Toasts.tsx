import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfig } from "react-native-toast-message";

import { explainFailure } from "@/api/failure";
import { PAGE_WIDTH } from "@/theme";

import { Note } from "./Note";

const drawAs = (tone: "done" | "danger" | "muted"): ToastConfig[string] =>
  function ToastNote({ text1, text2, isVisible }) {
    return (
      <View style={{ width: "92%", maxWidth: PAGE_WIDTH }}>
        {isVisible && <Note tone={tone} text={text2 ? `${text1}\n${text2}` : text1} />}
      </View>
    );
  };

const config = { success: drawAs("done"), error: drawAs("danger"), info: drawAs("muted") };

export function Toasts() {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + 8} />;
}

export const toastDone = (text: string) => Toast.show({ type: "success", text1: text });
export const toastFailure = (error: unknown) =>
  Toast.show({ type: "error", text1: explainFailure(error), visibilityTime: 6000 });
