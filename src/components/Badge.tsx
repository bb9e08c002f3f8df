import { StyleSheet, View } from "react-native";
import { RADIUS, type Tone, TONES } from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";
import { AppText } from "./AppText";

export function Badge({
  label,
  tone = "neutral",
}: {
  label: string;
  tone?: Tone;
}) {
  const { foreground, surface } = TONES[tone];

  return (
    <View style={[styles.badge, { backgroundColor: useColors()[surface] }]}>
      <AppText variant="caption" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
  label: { fontWeight: "700" },
});
