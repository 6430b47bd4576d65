import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { StatusBanners } from "@/components/shell/StatusBanners";
import { useSystemBack } from "@/platform/useSystemBack";
import {
  PAGE_PADDING,
  PAGE_WIDTH,
  PINNED_FONT_SCALE,
  TAB_BAR_HEIGHT,
  target,
  usePalette,
  WIDE_PAGE_WIDTH
} from "@/theme";
import { useRoom } from "@/theme/useRoom";

import { IconButton } from "./Button";
import { AfterFrame } from "./Gradual";
import { Column, Row } from "./Layout";
import { ConfirmSheet } from "./Sheet";
import { Text } from "./Text";
import { ToastFloor } from "./Toasts";
import { UnsavedCount, useLeaving } from "./Unsaved";

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A tab has no Back and sits on the tab bar. A root has no Back either. */
  place?: "pushed" | "tab" | "root";
  /** For a step within the screen: every Back, the system's too, calls it instead of leaving. */
  onBack?: () => void;
  /** IconButtons beside the title. */
  actions?: ReactNode;
  /** Stays under the title, such as a TabStrip. */
  pinned?: ReactNode;
  /** Names what the body shows, such as the chosen tab. Another one starts at the top. */
  view?: string;
  /** Stays at the bottom, above the keyboard: the screen's main action. */
  footer?: ReactNode;
  /** False when the body is a list or a map that scrolls by itself. It then gets no padding. */
  scrolls?: boolean;
  /** Takes the width of a tablet, for a body in Columns. */
  wide?: boolean;
  maxWidth?: number;
  children?: ReactNode;
}

const LONG_TITLE = 24;

/** A page that was opened by its link has nothing to go back to. */
export const goBack = () => (router.canGoBack() ? router.back() : router.replace("/"));

function SystemBack({ onBack }: { onBack(): void }) {
  useSystemBack(onBack);
  return null;
}

export function Screen(props: ScreenProps) {
  const { title, subtitle, place = "pushed", scrolls = true } = props;
  const { isTablet, fitsTwoColumns } = useRoom();
  const { maxWidth = props.wide && fitsTwoColumns ? WIDE_PAGE_WIDTH : PAGE_WIDTH } = props;
  const palette = usePalette();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const page = { width: "100%", maxWidth, alignSelf: "center" } as const;
  const hasBack = place === "pushed";
  const isOnTabBar = place === "tab" && !isTablet;
  const leaving = useLeaving(goBack);
  const onBack = props.onBack ?? leaving.tryToLeave;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <UnsavedCount value={leaving.count}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: palette.background }}>
        <View
          style={{
            flex: 1,
            paddingTop: top + (isTablet ? 12 : 0),
            paddingLeft: left,
            paddingRight: right,
            paddingBottom: isOnTabBar ? 0 : bottom
          }}
        >
          <StatusBanners />
          <View style={page}>
            <Row
              gap={0}
              style={{ minHeight: target.primary + 8, padding: 4, paddingLeft: hasBack ? 4 : PAGE_PADDING }}
            >
              {hasBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
              <Column gap={0} grow style={{ paddingVertical: 4, paddingRight: props.actions ? 0 : 12 }}>
                <Text
                  role="heading"
                  variant={title.length > LONG_TITLE ? "heading" : "title"}
                  numberOfLines={3}
                  maxFontSizeMultiplier={PINNED_FONT_SCALE}
                >
                  {title}
                </Text>
                {subtitle ? (
                  <Text
                    variant="small"
                    tone="muted"
                    numberOfLines={2}
                    maxFontSizeMultiplier={PINNED_FONT_SCALE}
                  >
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
              key={props.view}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                page,
                { gap: 16, padding: PAGE_PADDING, paddingTop: props.pinned ? 16 : 4 }
              ]}
            >
              <AfterFrame>{props.children}</AfterFrame>
            </ScrollView>
          ) : (
            <View style={[page, { flex: 1 }]}>
              <AfterFrame>{props.children}</AfterFrame>
            </View>
          )}
          {props.footer ? (
            <View
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
              style={{ borderTopWidth: 1, borderColor: palette.border }}
            >
              <Column
                gap={8}
                style={[
                  page,
                  {
                    maxWidth: props.maxWidth ?? PAGE_WIDTH,
                    paddingHorizontal: PAGE_PADDING,
                    paddingVertical: 12
                  }
                ]}
              >
                {props.footer}
              </Column>
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
      <ToastFloor height={bottom + (isOnTabBar ? TAB_BAR_HEIGHT : 0) + (props.footer ? footerHeight : 0)} />
      {hasBack && (props.onBack || leaving.hasUnsaved) && <SystemBack onBack={onBack} />}
      {leaving.question && <ConfirmSheet {...leaving.question} />}
    </UnsavedCount>
  );
}
