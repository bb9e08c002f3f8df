import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/theme";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { useErrorViewRef } from "./ErrorScrollArea";

export type FieldProps = {
  label?: string;
  /** Sits at the end of the label's line, as a counter does. */
  accessory?: ReactNode;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
};

/** A control with its label above, and its hint or error below. */
export function Field({
  label,
  accessory,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>) {
  const errorViewRef = useErrorViewRef();

  return (
    <View style={styles.field}>
      {label !== undefined && (
        <View style={styles.row}>
          <AppText variant="smallLabel" color="secondary" style={styles.fill}>
            {label}
          </AppText>
          {accessory}
        </View>
      )}
      {children}
      {error !== undefined && (
        <View
          ref={errorViewRef}
          accessible
          role="alert"
          aria-live="polite"
          style={styles.row}
        >
          <Icon name="circle-exclamation" size={13} color="error" />
          <AppText variant="caption" color="error" style={styles.fill}>
            {error}
          </AppText>
        </View>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="tertiary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  fill: { flex: 1 },
});
