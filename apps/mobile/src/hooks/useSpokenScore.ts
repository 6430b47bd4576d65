import { parseSpokenScore } from "@pickleball/shared";
import {
  ExpoSpeechRecognitionModule as recognizer,
  useSpeechRecognitionEvent
} from "expo-speech-recognition";
import { useEffect, useRef, useState } from "react";

type Voice =
  | { step: "idle" | "listening" | "unclear" | "offline" | "denied" | "unavailable" }
  | { step: "heard"; score: [number, number] };

const STEP_AFTER_ERROR: Record<string, Exclude<Voice["step"], "heard">> = {
  "not-allowed": "denied",
  "service-not-allowed": "unavailable",
  network: "offline"
};

export function useSpokenScore(rules: Parameters<typeof parseSpokenScore>[1]) {
  const [voice, setVoice] = useState<Voice>(() => ({
    step: recognizer.isRecognitionAvailable() ? "idle" : "unavailable"
  }));
  const isHeld = useRef(false);
  const settle = (next: Voice) => setVoice((now) => (now.step === "listening" ? next : now));

  useEffect(() => {
    void recognizer.getPermissionsAsync().then(({ granted, canAskAgain }) => {
      if (!granted && !canAskAgain) setVoice({ step: "denied" });
    });
    return () => recognizer.abort();
  }, []);

  useSpeechRecognitionEvent("result", ({ isFinal, results }) => {
    const score = results.map(({ transcript }) => parseSpokenScore(transcript, rules)).find(Boolean);
    if (isFinal && score) settle({ step: "heard", score });
  });
  useSpeechRecognitionEvent("error", ({ error }) => settle({ step: STEP_AFTER_ERROR[error] ?? "unclear" }));
  useSpeechRecognitionEvent("end", () => settle({ step: "unclear" }));

  return {
    voice,
    async hold() {
      isHeld.current = true;
      const { granted } = await recognizer.requestPermissionsAsync();
      if (!granted) return setVoice({ step: "denied" });
      // The finger lifts to answer the permission prompt, and the mic must not open after that.
      if (!isHeld.current) return;
      setVoice({ step: "listening" });
      recognizer.start({ lang: "en-US", maxAlternatives: 3, iosTaskHint: "confirmation" });
    },
    release() {
      isHeld.current = false;
      recognizer.stop();
    },
    swap: () =>
      setVoice((now) => (now.step === "heard" ? { ...now, score: [now.score[1], now.score[0]] } : now))
  };
}
