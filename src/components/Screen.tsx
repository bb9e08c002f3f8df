import { useIsFocused } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { GUTTER, SPACING } from "@/constants/theme";
import { ToastBar } from "./ToastBar";

type ScreenLayoutProps = PropsWithChildren<{
  header: ReactNode;
  /** Stays at the bottom, above the gesture bar and the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
}>;

export function Screen({
  header,
  footer,
  floatingButton,
  children,
}: ScreenLayoutProps) {
  const isFocused = useIsFocused();

  return (
    <SafeAreaView style={styles.fill}>
      {/* An edge-to-edge window is not resized for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        <View style={styles.fill}>
          {children}
          <View style={styles.floatingRow}>
            {isFocused && <ToastBar />}
            {floatingButton}
          </View>
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

export const screenStyles = StyleSheet.create({
  /** For the content container of a screen's scroll view. */
  content: {
    gap: SPACING.lg,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.xl,
  },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  floatingRow: {
    position: "absolute",
    left: GUTTER,
    right: GUTTER,
    bottom: SPACING.md,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "flex-end",
    gap: SPACING.md,
    pointerEvents: "box-none",
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
});
