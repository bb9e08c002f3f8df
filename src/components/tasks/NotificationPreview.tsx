import { View } from "react-native";
import { RADIUS, SPACING } from "@/constants/theme";
import { createStylesHook } from "@/hooks/use-theme";
import type { MessageParams } from "@/tasks/message";
import { AppText } from "../AppText";
import { Logo } from "../Logo";

/** A notification as Android draws it. */
export function NotificationPreview({ title, body }: MessageParams) {
  const styles = useStyles();

  return (
    <View style={styles.notification}>
      <View style={styles.icon}>
        <Logo size={28} />
      </View>
      <View style={styles.text}>
        <AppText variant="caption" color="secondary">
          On the Dot · now
        </AppText>
        <AppText variant="label">{title}</AppText>
        {body !== "" && (
          <AppText variant="smallBody" color="secondary" numberOfLines={4}>
            {body}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  notification: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.cell,
    boxShadow: [
      { offsetX: 0, offsetY: 2, blurRadius: 8, color: colors.shadow },
    ],
  },
  icon: { padding: 6, borderRadius: RADIUS.pill, backgroundColor: colors.card },
  text: { flex: 1 },
}));
