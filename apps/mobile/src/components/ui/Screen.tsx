import { router } from "expo-router";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { StatusBanners } from "@/components/shell/StatusBanners";
import { PAGE_PADDING, PAGE_WIDTH, target, usePalette } from "@/theme";

import { IconButton } from "./Button";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A tab has no Back and sits on the tab bar. A root has no Back either. */
  place?: "pushed" | "tab" | "root";
  onBack?: () => void;
  /** IconButtons beside the title. */
  actions?: ReactNode;
  /** Stays under the title, such as a TabStrip. */
  pinned?: ReactNode;
  /** Stays at the bottom, above the keyboard: the screen's main action. */
  footer?: ReactNode;
  /** False when the body is a list or a map that scrolls by itself. It then gets no padding. */
  scrolls?: boolean;
  maxWidth?: number;
  children?: ReactNode;
}

/** A page that was opened by its link has nothing to go back to. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace("/"));

export function Screen(props: ScreenProps) {
  const { title, subtitle, place = "pushed", onBack = goBack, scrolls = true, maxWidth = PAGE_WIDTH } = props;
  const palette = usePalette();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const page = { width: "100%", maxWidth, alignSelf: "center" } as const;
  const hasBack = place === "pushed";

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: palette.background }}>
      <View
        style={{
          flex: 1,
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
          paddingBottom: place === "tab" ? 0 : bottom
        }}
      >
        <StatusBanners />
        <View style={page}>
          <Row
            gap={0}
            style={{ minHeight: target.primary + 8, padding: 4, paddingLeft: hasBack ? 4 : PAGE_PADDING }}
          >
            {hasBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
            <Column gap={0} grow>
              <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.4}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="small" tone="muted" numberOfLines={2}>
                  {subtitle}
                </Text>
              ) : null}
            </Column>
            {props.actions}
          </Row>
          {props.pinned}
        </View>
        {scrolls ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              page,
              { gap: 16, padding: PAGE_PADDING, paddingTop: props.pinned ? 16 : 4 }
            ]}
          >
            {props.children}
          </ScrollView>
        ) : (
          <View style={[page, { flex: 1 }]}>{props.children}</View>
        )}
        {props.footer ? (
          <View style={{ borderTopWidth: 1, borderColor: palette.border }}>
            <Column gap={8} style={[page, { paddingHorizontal: PAGE_PADDING, paddingVertical: 12 }]}>
              {props.footer}
            </Column>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}
