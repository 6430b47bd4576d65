import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { emit, ExpoSpeechRecognitionModule as recognizer } from "expo-speech-recognition";

import { VoiceScore } from "@/components/voice/VoiceScore";

function showVoice() {
  const onConfirm = jest.fn();
  render(<VoiceScore rules={{ target: 11, winBy: 2 }} sideNames={["Ann", "Bo"]} onConfirm={onConfirm} />);
  return onConfirm;
}
const hold = () => act(async () => fireEvent(screen.getByText("Hold to say the score"), "pressIn"));
const hear = (transcript) => act(() => emit("result", { isFinal: true, results: [{ transcript }] }));

beforeEach(() => {
  jest.clearAllMocks();
  recognizer.getPermissionsAsync.mockResolvedValue({ granted: true });
});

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
  recognizer.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  recognizer.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  showVoice();
  await hold();
  expect(screen.getByText(/The microphone is off/)).toBeTruthy();
  expect(screen.queryByText("Hold to say the score")).toBeNull();
});

test("a permission that is held is not requested again", async () => {
  showVoice();
  await hold();
  expect(recognizer.start).toHaveBeenCalled();
  expect(recognizer.requestPermissionsAsync).not.toHaveBeenCalled();
});

test("two numbers with a pause between them are one score, and an earlier try is no part of it", async () => {
  showVoice();
  await hold();
  hear("three");
  act(() => emit("end"));
  await hold();
  hear("eleven");
  hear(" seven");
  expect(screen.getByText("11–7")).toBeTruthy();
});

test("a recording that starts after the finger has lifted is stopped", async () => {
  showVoice();
  await hold();
  fireEvent(screen.getByText("Listening…"), "pressOut");
  recognizer.stop.mockClear();
  act(() => emit("start"));
  expect(recognizer.stop).toHaveBeenCalled();
});

test.each(["stays open", "closes"])("other apps get their sound back when the sheet %s", async (sheet) => {
  showVoice();
  await hold();
  if (sheet === "closes") screen.unmount();
  expect(recognizer.setAudioSessionActiveIOS).not.toHaveBeenCalled();
  act(() => emit("end"));
  expect(recognizer.setAudioSessionActiveIOS).toHaveBeenCalledWith(false, {
    notifyOthersOnDeactivation: true
  });
});
