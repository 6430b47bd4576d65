import { Image } from "react-native";

import { Column, Text } from "@/components/ui";

import icon from "../../../assets/icon.png";

export function AppMark() {
  return (
    <Column gap={8} style={{ alignItems: "center", paddingVertical: 16 }}>
      <Image
        aria-hidden
        source={icon}
        style={{ width: 104, height: 104, borderRadius: 26, marginBottom: 8 }}
      />
      <Text variant="title" center>
        Pickleball Organizer
      </Text>
      <Text tone="muted" center style={{ maxWidth: 280 }}>
        Fair games, live scores and standings, with or without a signal.
      </Text>
    </Column>
  );
}
