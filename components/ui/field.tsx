import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./app-text";

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  errorMessage?: string;
}

/** Places a label above any control, and its hint or error below. */
export function Field({
  label,
  hint,
  errorMessage,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {children}
      {errorMessage ? (
        <AppText role="alert" variant="hint" color="error">
          {errorMessage}
        </AppText>
      ) : hint ? (
        <AppText variant="hint" color="mutedText">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
