import { StyleSheet, View } from "react-native";
import type { ColorName } from "@/constants/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

type StatusLineProps = { icon: string; text: string; color: ColorName };

/** A short status with an icon, so that it never rests on colour alone. */
export function StatusLine({ icon, text, color }: StatusLineProps) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={12} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 5 },
  text: { flexShrink: 1 },
});
