import { useState, type ReactNode } from "react";
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useBackInSheet } from "@/platform/useSystemBack";
import { corner, PAGE_PADDING, PAGE_WIDTH, PINNED_FONT_SCALE, usePalette } from "@/theme";
import { useRoom } from "@/theme/useRoom";

import { Button, IconButton } from "./Button";
import { AfterFrame } from "./Gradual";
import { Column, Row } from "./Layout";
import { Note } from "./Note";
import { SheetPanel } from "./SheetPanel";
import { SheetWindow } from "./SheetWindow";
import { Text } from "./Text";
import { Toasts } from "./Toasts";
import { UnsavedCount, useLeaving } from "./Unsaved";

/** On a tablet a sheet floats in the middle. */
const FLOATING = {
  maxWidth: 520,
  marginVertical: "auto",
  paddingBottom: 0,
  borderWidth: 1,
  borderRadius: corner.large
} as const;

interface SheetProps {
  title: string;
  onClose(): void;
  /** Stays at the bottom while the body scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Open while it is rendered. A sheet that opens over it goes among its children. */
export function Sheet({ title, onClose, footer, children }: SheetProps) {
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const { isTablet } = useRoom();
  const { count, tryToLeave, question } = useLeaving(onClose);
  const [footerHeight, setFooterHeight] = useState(0);
  useBackInSheet(tryToLeave);
  return (
    <SheetWindow
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={tryToLeave}
    >
      <UnsavedCount value={count}>
        <KeyboardAvoidingView
          behavior="padding"
          style={{
            flex: 1,
            paddingTop: top + 24,
            paddingBottom: isTablet ? 24 : 0,
            backgroundColor: palette.scrim
          }}
        >
          <SheetPanel
            onClose={tryToLeave}
            backdrop={
              <Pressable
                accessible={false}
                tabIndex={-1}
                onPress={tryToLeave}
                style={StyleSheet.absoluteFill}
              />
            }
            style={{
              width: "100%",
              maxWidth: PAGE_WIDTH,
              flexShrink: 1,
              alignSelf: "center",
              paddingBottom: bottom,
              borderTopLeftRadius: corner.large,
              borderTopRightRadius: corner.large,
              borderTopWidth: 1,
              borderColor: palette.border,
              backgroundColor: palette.background,
              ...(isTablet && FLOATING)
            }}
            header={
              <Row style={{ padding: 8, paddingLeft: PAGE_PADDING }}>
                <Text
                  role="heading"
                  aria-level={2}
                  variant="heading"
                  grow
                  maxFontSizeMultiplier={PINNED_FONT_SCALE}
                >
                  {title}
                </Text>
                <IconButton icon="x" label="Close" tone="muted" onPress={tryToLeave} />
              </Row>
            }
          >
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ gap: 12, padding: PAGE_PADDING, paddingTop: 0 }}
            >
              {children}
            </ScrollView>
            {footer ? (
              <Column
                gap={8}
                onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
                style={{
                  padding: PAGE_PADDING,
                  paddingTop: 12,
                  borderTopWidth: 1,
                  borderColor: palette.border
                }}
              >
                {footer}
              </Column>
            ) : null}
          </SheetPanel>
        </KeyboardAvoidingView>
      </UnsavedCount>
      <AfterFrame>
        <Toasts floor={bottom + (footer && !isTablet ? footerHeight : 0)} />
      </AfterFrame>
      {question && <ConfirmSheet {...question} />}
    </SheetWindow>
  );
}

interface ConfirmProps extends Omit<SheetProps, "footer"> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  busy?: boolean;
  error?: string | null;
  onConfirm(): unknown;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = "Not now",
  destructive,
  busy,
  error,
  onConfirm,
  children,
  ...sheet
}: ConfirmProps) {
  const footer = (
    <>
      <Note tone="danger" text={error} />
      <Button
        kind={destructive ? "danger" : "primary"}
        label={confirmLabel}
        busy={busy}
        onPress={() => onConfirm()}
      />
      <Button label={cancelLabel} onPress={sheet.onClose} />
    </>
  );
  return (
    <Sheet {...sheet} footer={footer}>
      <Text>{message}</Text>
      {children}
    </Sheet>
  );
}
