import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  RADIUS,
  SPACING,
  type Tone,
  TONES,
  TOUCH_TARGET_SIZE,
} from "@/constants/theme";
import { useColors } from "@/hooks/use-theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { TextButton } from "./TextButton";

const TONE_ICONS: Record<Tone, string> = {
  neutral: "circle-minus",
  accent: "triangle-exclamation",
  info: "circle-info",
  success: "circle-check",
  error: "circle-exclamation",
};

type NoticeProps = {
  tone: Tone;
  title?: string;
  message: string;
  action?: { label: string; onPress(): void };
  trailing?: ReactNode;
};

export function Notice({
  tone,
  title,
  message,
  action,
  trailing,
}: NoticeProps) {
  const { foreground, surface } = TONES[tone];

  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor: useColors()[surface] }]}
    >
      <Icon name={TONE_ICONS[tone]} size={18} color={foreground} />
      <View style={styles.text}>
        {title !== undefined && <AppText variant="label">{title}</AppText>}
        <AppText variant="smallBody" color={title ? "secondary" : "text"}>
          {message}
        </AppText>
      </View>
      {action && (
        <TextButton color={foreground} style={styles.action} {...action} />
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, paddingVertical: SPACING.md },
  action: { marginHorizontal: -SPACING.md },
});
