import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { explainFailure } from "@/api/failure";
import { usePalette } from "@/theme";

import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Column } from "./Layout";
import { Text } from "./Text";

export function Loading() {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={usePalette().accentText}
      style={{ margin: 32 }}
    />
  );
}

interface EmptyProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  hint?: string;
  children?: ReactNode;
}

export function Empty({ icon, title, hint, children }: EmptyProps) {
  return (
    <Column gap={8} style={{ alignItems: "center", padding: 24 }}>
      <Icon name={icon} tone="muted" size={32} />
      <Text variant="heading" center>
        {title}
      </Text>
      {hint && (
        <Text tone="muted" center>
          {hint}
        </Text>
      )}
      {children}
    </Column>
  );
}

export function Failed({ error, onRetry }: { error: unknown; onRetry?: () => unknown }) {
  return (
    <Empty icon="alert-circle" title={explainFailure(error)}>
      {onRetry && <Button label="Try again" icon="refresh-cw" onPress={() => onRetry()} />}
    </Empty>
  );
}

interface LoadedProps<Data> {
  query: { data?: Data; error?: unknown; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** A query's data once there is some, else its loading or error state. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <Failed error={query.error} onRetry={query.refetch} /> : <Loading />;
}
