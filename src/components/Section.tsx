import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/theme";
import { AppText } from "./AppText";

export function Section({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.section}>
      <AppText variant="section" role="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
