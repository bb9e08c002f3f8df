import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { type ColorName, SPACING } from "@/constants/theme";
import { useBackHandler } from "@/hooks/use-back-handler";
import { createStylesHook } from "@/hooks/use-theme";
import { Glow } from "../Glow";

type AlertFrameProps = PropsWithChildren<{
  glowColor?: ColorName;
  badges?: ReactNode;
  footer: ReactNode;
  /** Back never reaches the screens underneath. */
  onBack(): void;
}>;

/** Covers the whole window. The content scrolls, and the footer stays in reach. */
export function AlertFrame({
  glowColor,
  badges,
  footer,
  onBack,
  children,
}: AlertFrameProps) {
  const styles = useStyles();
  useBackHandler(onBack);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View role="alertdialog" style={[StyleSheet.absoluteFill, styles.frame]}>
      <Glow color={glowColor} />
      <SafeAreaView style={styles.safeArea}>
        <ScrollView
          persistentScrollbar
          fadingEdgeLength={SPACING.xxl}
          contentContainerStyle={styles.scrollContent}
        >
          <View style={styles.badges}>{badges}</View>
          <View style={styles.content}>{children}</View>
        </ScrollView>
        <View style={styles.footer}>{footer}</View>
      </SafeAreaView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { backgroundColor: colors.background },
  safeArea: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.xl },
  badges: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: SPACING.sm,
  },
  content: { flexGrow: 0.7, justifyContent: "center" },
  footer: { gap: SPACING.sm, padding: SPACING.xl, paddingTop: SPACING.md },
}));
