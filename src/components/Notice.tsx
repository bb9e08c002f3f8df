import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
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

/** The action moves below the text rather than leave it narrower than this. */
const MIN_TEXT_WIDTH = 160;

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
  const { fontScale } = useWindowDimensions();

  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor: useColors()[surface] }]}
    >
      <Icon name={TONE_ICONS[tone]} size={18} color={foreground} />
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          {title !== undefined && <AppText variant="label">{title}</AppText>}
          <AppText variant="smallBody" color={title ? "secondary" : "text"}>
            {message}
          </AppText>
        </View>
        {action && (
          <TextButton color={foreground} style={styles.action} {...action} />
        )}
      </View>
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
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: SPACING.md,
  },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.md },
  action: {
    marginHorizontal: -SPACING.md,
    marginTop: -SPACING.lg,
    paddingTop: SPACING.lg,
  },
});
