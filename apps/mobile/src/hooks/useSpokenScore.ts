import { parseSpokenScore } from "@pickleball/shared";
import {
  ExpoSpeechRecognitionModule as recognizer,
  useSpeechRecognitionEvent
} from "expo-speech-recognition";
import { useEffect, useRef, useState } from "react";
import { Platform } from "react-native";

type Voice =
  | { step: "idle" | "listening" | "unclear" | "offline" | "denied" | "unavailable" }
  | { step: "heard"; score: [number, number] };

const STEP_AFTER_ERROR: Record<string, Exclude<Voice["step"], "heard">> = {
  "not-allowed": "denied",
  "service-not-allowed": "unavailable",
  "language-not-supported": "unavailable",
  network: "offline"
};

/** The library leaves iOS's audio session open, which would keep the court's music stopped. */
function releaseAudio() {
  if (Platform.OS !== "ios") return;
  try {
    recognizer.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch {
    // iOS refuses while a new recording runs. That one's end releases it.
  }
}

// On Android a request pauses the app, and so cancels the touch, even when the permission is already held.
const mayListen = async () =>
  (await recognizer.getPermissionsAsync()).granted || (await recognizer.requestPermissionsAsync()).granted;

export function useSpokenScore(rules: Parameters<typeof parseSpokenScore>[1]) {
  const [voice, setVoice] = useState<Voice>(() => ({
    step: recognizer.isRecognitionAvailable() ? "idle" : "unavailable"
  }));
  const isHeld = useRef(false);
  const isRecording = useRef(false);
  const saidSoFar = useRef("");
  const settle = (next: Voice) => setVoice((now) => (now.step === "listening" ? next : now));

  useEffect(() => {
    void recognizer.getPermissionsAsync().then(({ granted, canAskAgain }) => {
      if (!granted && !canAskAgain) setVoice({ step: "denied" });
    });
    return () => {
      isHeld.current = false;
      if (!isRecording.current) return;
      const ended = recognizer.addListener("end", () => {
        ended.remove();
        releaseAudio();
      });
      recognizer.abort();
    };
  }, []);

  useSpeechRecognitionEvent("result", ({ isFinal, results }) => {
    if (!isFinal) return;
    // From iOS 18, a pause between the two numbers gives a final result for each.
    const guesses = results.map(({ transcript }) => `${saidSoFar.current} ${transcript}`);
    saidSoFar.current = guesses[0] ?? saidSoFar.current;
    const score = guesses.map((guess) => parseSpokenScore(guess, rules)).find(Boolean);
    if (score) settle({ step: "heard", score });
  });
  useSpeechRecognitionEvent("error", ({ error }) => settle({ step: STEP_AFTER_ERROR[error] ?? "unclear" }));
  useSpeechRecognitionEvent("end", () => {
    if (isRecording.current) releaseAudio();
    isRecording.current = false;
    settle({ step: "unclear" });
  });
  // iOS starts in the background, so a short tap's `stop` can arrive before there is anything to stop.
  useSpeechRecognitionEvent("start", () => {
    isRecording.current = true;
    if (!isHeld.current) recognizer.stop();
  });

  return {
    voice,
    async hold() {
      isHeld.current = true;
      if (!(await mayListen())) return setVoice({ step: "denied" });
      // The finger lifts to answer the permission prompt, and the mic must not open after that.
      if (!isHeld.current) return;
      setVoice({ step: "listening" });
      [isRecording.current, saidSoFar.current] = [true, ""];
      recognizer.start({ lang: "en-US", maxAlternatives: 3, iosTaskHint: "confirmation" });
    },
    release() {
      isHeld.current = false;
      if (isRecording.current) recognizer.stop();
    },
    swap: () =>
      setVoice((now) => (now.step === "heard" ? { ...now, score: [now.score[1], now.score[0]] } : now))
  };
}
