import { ScrollView, StyleSheet } from "react-native";
import { SPACING, type Tone } from "@/constants/theme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { IconTile } from "./IconTile";

export type StateMessageProps = {
  icon: string;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
};

/** Fills a screen that is empty, failed or denied, and says what to do next. */
export function StateMessage({
  icon,
  tone = "accent",
  title,
  message,
  action,
}: StateMessageProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <IconTile icon={icon} tone={tone} size={72} />
      <AppText variant="heading" role="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && <Button style={styles.button} {...action} />}
    </ScrollView>
  );
}

export function LoadErrorMessage({
  subject,
  onRetry,
}: {
  subject: string;
  onRetry(): void;
}) {
  return (
    <StateMessage
      icon="triangle-exclamation"
      tone="error"
      title={`Couldn’t read ${subject}`}
      message="Nothing was changed or lost. If trying again doesn’t help, restart your phone."
      action={{ label: "Retry", onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.xxl,
    paddingBottom: 96,
  },
  title: { marginTop: SPACING.xl, marginBottom: SPACING.sm },
  message: { alignSelf: "stretch" },
  button: { minWidth: 200, marginTop: SPACING.xl },
});
