import { StyleSheet, View } from "react-native";
import { GUTTER, RADIUS, SPACING } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";
import { Card } from "./Card";

const ROW_OPACITIES = [1, 0.7, 0.4];

/** Stands in for a list's rows while they load. */
export function LoadingList({ rowHeight }: { rowHeight: number }) {
  const backgroundColor = useColors().cell;

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={styles.list}
    >
      {ROW_OPACITIES.map((opacity) => (
        <Card
          key={opacity}
          style={[styles.row, { opacity, height: rowHeight }]}
        >
          <View
            style={[styles.line, { backgroundColor, width: "60%", flex: 2 }]}
          />
          <View
            style={[styles.line, { backgroundColor, width: "40%", flex: 1 }]}
          />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, paddingHorizontal: GUTTER },
  row: { gap: SPACING.sm, padding: SPACING.lg },
  line: { maxHeight: 28, borderRadius: RADIUS.cell },
});
