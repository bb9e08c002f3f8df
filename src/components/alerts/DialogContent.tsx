import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/theme";
import type { MessageParams } from "@/tasks/message";
import { AppText } from "../AppText";
import { TimeFigure } from "../Figure";
import { Logo } from "../Logo";

/** Longer text reads better from a straight left edge. */
const MAX_CENTERED_BODY_LENGTH = 240;
const MAX_LARGE_TITLE_LENGTH = 32;
const PREVIEW_LINE_COUNT = 3;

type DialogContentProps = MessageParams & {
  localMs: number;
  timerName: string;
  /** Draws the smaller version that the editor shows. */
  isPreview?: boolean;
};

export function DialogContent({
  localMs,
  timerName,
  title,
  body,
  isPreview,
}: DialogContentProps) {
  const titleVariant =
    title.length <= MAX_LARGE_TITLE_LENGTH ? "screenTitle" : "heading";

  return (
    <View style={{ gap: isPreview ? SPACING.md : SPACING.xxl }}>
      <View style={styles.header}>
        <Logo size={isPreview ? 52 : 100} />
        <View style={[styles.time, !isPreview && { marginTop: SPACING.lg }]}>
          <TimeFigure localMs={localMs} size={isPreview ? "small" : "large"} />
        </View>
        <AppText
          variant={isPreview ? "caption" : "label"}
          color="accent"
          isCentered
          style={styles.timerName}
        >
          {timerName}
        </AppText>
      </View>
      <View style={{ gap: isPreview ? SPACING.xs : SPACING.md }}>
        {title !== "" && (
          <AppText
            variant={isPreview ? "header" : titleVariant}
            role="heading"
            isCentered
            style={styles.title}
          >
            {title}
          </AppText>
        )}
        {body !== "" && (
          <AppText
            variant={isPreview ? "smallBody" : "largeBody"}
            color={title ? "secondary" : "text"}
            isCentered={body.length <= MAX_CENTERED_BODY_LENGTH}
            numberOfLines={isPreview ? PREVIEW_LINE_COUNT : undefined}
          >
            {body}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center" },
  time: { marginTop: SPACING.xs },
  timerName: { alignSelf: "stretch" },
  title: { fontWeight: "700" },
});
