import { corner, themeStyles } from "@/theme";

import { Card } from "./Card";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
}

export interface ChoicesProps<Value> {
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** One of a few options that each need a sentence. */
export function ChoiceCards<Value>({ label, options, value, onChange }: ChoicesProps<Value>) {
  return (
    <Column gap={8} role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Card
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            highlighted={chosen}
            onPress={() => onChange(option.value)}
            style={{ flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 12 }}
          >
            {option.icon && <Icon name={option.icon} tone={chosen ? "accentText" : "muted"} size={22} />}
            <Column gap={0} grow>
              <Text variant="strong">{option.label}</Text>
              {option.detail && (
                <Text variant="small" tone="muted">
                  {option.detail}
                </Text>
              )}
            </Column>
            <Icon name={chosen ? "check-circle" : "circle"} tone={chosen ? "accentText" : "muted"} />
          </Card>
        );
      })}
    </Column>
  );
}

interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconName;
  /** Leave it out for a chip that acts rather than toggles. */
  chosen?: boolean;
}

const useStyles = themeStyles((palette) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    maxWidth: "100%",
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: corner.medium,
    borderColor: palette.border,
    backgroundColor: palette.card
  },
  chosen: { borderColor: palette.accentText, backgroundColor: palette.accentWash }
}));

export function Chip({ label, icon, chosen, style, ...rest }: ChipProps) {
  const styles = useStyles();
  const tone = chosen ? "accentText" : "text";
  return (
    <Touchable
      role={chosen === undefined ? "button" : "checkbox"}
      aria-checked={chosen}
      style={[styles.chip, chosen && styles.chosen, style]}
      {...rest}
    >
      {icon && <Icon name={icon} tone={tone} size={16} />}
      <Text variant={chosen ? "strong" : "body"} tone={tone}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One of a few short options, side by side. */
export function Segments<Value>({ label, options, value, onChange }: ChoicesProps<Value>) {
  // Many options make two even rows.
  const inRow = options.length > 5 ? Math.ceil(options.length / 2) : options.length;
  const minWidth = `${100 / (inRow + 1)}%` as const;
  return (
    <Column gap={4}>
      <Text aria-hidden variant="small" tone="muted">
        {label}
      </Text>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            chosen={option.value === value}
            onPress={() => onChange(option.value)}
            style={{ flexGrow: 1, minWidth }}
          />
        ))}
      </Row>
    </Column>
  );
}
