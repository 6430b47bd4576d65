import { Tabs } from "expo-router/js-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "@/components/ui";
import { AfterFrame } from "@/components/ui/Gradual";
import { showUnread, useChats } from "@/hooks/chat/useChats";
import { font, TAB_BAR_HEIGHT, usePalette } from "@/theme";
import { useRoom } from "@/theme/useRoom";

import { pauseWhenHidden } from "./HiddenPause";

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: "index", title: "Home", icon: "home" },
  { name: "courts", title: "Venues", icon: "map-pin" },
  { name: "compete", title: "Leagues", icon: "award" },
  { name: "chats", title: "Messages", icon: "message-circle" },
  { name: "profile", title: "Profile", icon: "user" }
];

export function MainTabs() {
  const palette = usePalette();
  const { unread } = useChats();
  const { bottom } = useSafeAreaInsets();
  const { isTablet } = useRoom();
  return (
    <Tabs
      // The bar answers at once, and a tab's first opening follows.
      screenLayout={({ navigation, children }) =>
        pauseWhenHidden({ navigation, children: <AfterFrame>{children}</AfterFrame> })
      }
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: palette.background },
        tabBarActiveTintColor: isTablet ? palette.text : palette.accentText,
        tabBarInactiveTintColor: palette.muted,
        tabBarBadgeStyle: { backgroundColor: palette.accent, color: palette.onAccent, fontFamily: font.bold },
        tabBarLabelStyle: { fontFamily: font.bold, fontSize: 12, lineHeight: 16 },
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: {
          backgroundColor: palette.card,
          borderColor: palette.border,
          ...(!isTablet && { height: TAB_BAR_HEIGHT + bottom })
        },
        ...(isTablet && {
          tabBarPosition: "left",
          tabBarVariant: "material",
          tabBarActiveBackgroundColor: palette.accentWash
        })
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarBadge: name === "chats" && unread > 0 ? showUnread(unread) : undefined,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={22} tone={focused ? "accentText" : "muted"} />
            )
          }}
        />
      ))}
    </Tabs>
  );
}
