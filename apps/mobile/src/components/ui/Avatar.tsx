import type { Person } from "@pickleball/shared";
import { Image, View } from "react-native";

import { SERVER_URL } from "@/platform/serverUrl";
import { usePalette } from "@/theme";

import { Text } from "./Text";

export function Avatar({
  person,
  size = 40
}: {
  person: Pick<Person, "displayName" | "photoUrl">;
  size?: number;
}) {
  const palette = usePalette();
  const disc = {
    width: size,
    height: size,
    borderRadius: size / 2,
    borderWidth: 1,
    borderColor: palette.border
  };
  if (person.photoUrl)
    return <Image aria-hidden source={{ uri: SERVER_URL + person.photoUrl }} style={disc} />;
  const initials = person.displayName.split(/\s+/, 2).map((word) => [...word][0] ?? "");
  return (
    <View aria-hidden style={[disc, { justifyContent: "center", backgroundColor: palette.accentWash }]}>
      <Text
        variant="strong"
        tone="accentText"
        center
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.5 }}
      >
        {initials.join("").toUpperCase()}
      </Text>
    </View>
  );
}
