import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { emit, ExpoSpeechRecognitionModule as recognizer } from "expo-speech-recognition";

import { VoiceScore } from "@/components/voice/VoiceScore";

function showVoice() {
  const onConfirm = jest.fn();
  render(<VoiceScore rules={{ target: 11, winBy: 2 }} sideNames={["Ann", "Bo"]} onConfirm={onConfirm} />);
  return onConfirm;
}
const hold = () => act(async () => fireEvent(screen.getByText("Hold to say the score"), "pressIn"));

test("the first guess that makes sense is shown, and saved only once confirmed", async () => {
  const onConfirm = showVoice();
  await hold();
  act(() => emit("result", { isFinal: true, results: [{ transcript: "a lemon" }, { transcript: "116" }] }));
  act(() => emit("end"));
  expect(screen.getByText("11–6")).toBeTruthy();
  expect(onConfirm).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText("Confirm"));
  expect(onConfirm).toHaveBeenCalledWith(11, 6);
});

test("a denied permission hides the mic and says so", async () => {
  recognizer.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  showVoice();
  await hold();
  expect(screen.getByText(/The microphone is off/)).toBeTruthy();
  expect(screen.queryByText("Hold to say the score")).toBeNull();
});
