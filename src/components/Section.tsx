import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/theme";
import { AppText } from "./AppText";

type SectionProps = PropsWithChildren<{ title: string; accessory?: ReactNode }>;

export function Section({ title, accessory, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText variant="section" role="heading" style={styles.title}>
          {title}
        </AppText>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  heading: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
});
