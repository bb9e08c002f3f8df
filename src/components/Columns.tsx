import { Children, type PropsWithChildren } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "@/constants/theme";

/** Lays children out in equal columns, which wrap when the text size makes them too narrow. */
export function Columns({
  minColumnWidth = 112,
  children,
}: PropsWithChildren<{ minColumnWidth?: number }>) {
  const flexBasis = minColumnWidth * useWindowDimensions().fontScale;

  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) =>
          child && <View style={[styles.column, { flexBasis }]}>{child}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  column: { flexGrow: 1, flexShrink: 1 },
});
