import type { ReactNode } from "react";
import { View } from "react-native";

import { corner, PAGE_PADDING, usePalette } from "@/theme";

import { Button } from "./Button";
import { Row } from "./Layout";
import { Note } from "./Note";
import { Screen } from "./Screen";

interface Props {
  name: string;
  title: string;
  /** From 1. */
  step: number;
  stepCount: number;
  nextLabel?: string;
  busy?: boolean;
  /** Why the step can't be left yet. */
  error?: string | null;
  /** To the step before. From the first, Back leaves the screen. */
  onBack(): void;
  onNext(): void;
  children: ReactNode;
}

export function Wizard({
  name,
  title,
  step,
  stepCount,
  nextLabel = "Next",
  busy,
  error,
  onBack,
  onNext,
  children
}: Props) {
  const palette = usePalette();
  const stepLine = Array.from({ length: stepCount }, (_, index) => (
    <View
      key={index}
      style={{
        flex: 1,
        height: 4,
        borderRadius: corner.round,
        backgroundColor: index < step ? palette.accent : palette.border
      }}
    />
  ));
  return (
    <Screen
      // Each step starts scrolled to its top.
      key={step}
      title={title}
      subtitle={`${name} · Step ${step} of ${stepCount}`}
      onBack={step > 1 ? onBack : undefined}
      pinned={
        <Row gap={4} style={{ paddingHorizontal: PAGE_PADDING, paddingBottom: 4 }}>
          {stepLine}
        </Row>
      }
      footer={
        <>
          <Note tone="danger" text={error} />
          <Row>
            {step > 1 && (
              <Button
                grow
                label="Back"
                aria-label="Back a step"
                onPress={onBack}
                style={{ borderRadius: corner.large }}
              />
            )}
            <Button grow kind="primary" label={nextLabel} busy={busy} onPress={onNext} style={{ flex: 2 }} />
          </Row>
        </>
      }
    >
      {children}
    </Screen>
  );
}
