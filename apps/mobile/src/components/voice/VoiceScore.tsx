import { Button, Card, Note, Row, Text } from "@/components/ui";
import { useSpokenScore } from "@/hooks/useSpokenScore";
import { useAnnouncement } from "@/platform/useAnnouncement";

const MESSAGES: Record<string, string> = {
  denied: "The microphone is off for this app. Tap the score in instead.",
  unavailable: "Voice scoring isn't available on this device.",
  offline: "This device needs a signal to hear speech. Tap the score in instead.",
  unclear: "Didn't catch that. Please repeat both numbers, such as “eleven seven”."
};

interface Props {
  rules: Parameters<typeof useSpokenScore>[0];
  sideNames: [string, string];
  onConfirm(scoreA: number, scoreB: number): unknown;
}

/** Nothing that was heard is saved until it is confirmed. */
export function VoiceScore({ rules, sideNames, onConfirm }: Props) {
  const { voice, hold, release, swap } = useSpokenScore(rules);
  const hasMic = voice.step !== "denied" && voice.step !== "unavailable";
  useAnnouncement(
    voice.step === "heard" ? `${sideNames[0]} ${voice.score[0]}, ${sideNames[1]} ${voice.score[1]}` : null
  );
  return (
    <>
      {voice.step === "heard" && (
        <Card highlighted>
          <Row aria-live="polite">
            <Text variant="strong" grow>
              {sideNames[0]}
            </Text>
            <Text variant="score">{voice.score.join("–")}</Text>
            <Text variant="strong" grow style={{ textAlign: "right" }}>
              {sideNames[1]}
            </Text>
          </Row>
          <Row>
            <Button grow icon="repeat" label="Swap" onPress={swap} />
            <Button grow icon="check" label="Confirm" onPress={() => onConfirm(...voice.score)} />
          </Row>
        </Card>
      )}
      <Note text={MESSAGES[voice.step]} />
      {hasMic && (
        <Button
          icon="mic"
          label={voice.step === "listening" ? "Listening…" : "Hold to say the score"}
          onPressIn={hold}
          onPressOut={release}
          // Without it, a browser takes a long touch for the start of its own menu.
          onLongPress={() => {}}
        />
      )}
    </>
  );
}
