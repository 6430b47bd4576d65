import { ActivityIndicator } from "react-native";

import { corner, target, themeStyles, usePalette, type Tone } from "@/theme";
import { useRoom } from "@/theme/useRoom";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const TONES = { primary: "onAccent", secondary: "text", quiet: "accentText", danger: "danger" } as const;

const useStyles = themeStyles((palette) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: corner.medium
  },
  iconButton: { alignItems: "center", justifyContent: "center", borderRadius: corner.medium },
  primary: { minHeight: target.primary, borderRadius: corner.large, backgroundColor: palette.accent },
  outlined: { borderWidth: 1, borderColor: palette.border, backgroundColor: palette.card },
  grow: { flex: 1, alignSelf: "stretch" }
}));

interface ButtonProps extends TouchableProps {
  label: string;
  /** One primary button a screen. */
  kind?: keyof typeof TONES;
  icon?: IconName;
  busy?: boolean;
  /** Shares its row equally with the others that grow. */
  grow?: boolean;
}

export function Button({
  label,
  kind = "secondary",
  icon,
  busy,
  grow,
  disabled,
  style,
  ...rest
}: ButtonProps) {
  const palette = usePalette();
  const styles = useStyles();
  const isPrimary = kind === "primary";
  const tone = TONES[kind];
  const isNarrow = useRoom().isCramped && grow;
  return (
    <Touchable
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        isPrimary ? styles.primary : kind !== "quiet" && styles.outlined,
        grow && styles.grow,
        style
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && !isNarrow && <Icon name={icon} tone={tone} />
      )}
      <Text
        variant={isPrimary ? "heading" : "strong"}
        tone={tone}
        center
        maxFontSizeMultiplier={isNarrow ? 1.5 : undefined}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  tone?: Tone;
  outlined?: boolean;
}

export function IconButton({ icon, label, tone, outlined, style, ...rest }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.iconButton, outlined && styles.outlined, style]} {...rest}>
      <Icon name={icon} tone={tone} size={22} />
    </Touchable>
  );
}
