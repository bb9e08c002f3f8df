import { StyleSheet, View } from "react-native";
import { SPACING, TONES } from "@/constants/theme";
import type { TaskType } from "@/tasks/task";
import { AppText } from "../AppText";
import { Icon } from "../Icon";
import { PreviewCard } from "./PreviewCard";
import { TASK_APPEARANCES } from "./task-appearance";

type SettingPreviewProps = {
  type: TaskType;
  icon: string;
  title: string;
  isOff?: boolean;
};

/** Shows the state that a task leaves a phone setting in. */
export function SettingPreview({
  type,
  icon,
  title,
  isOff,
}: SettingPreviewProps) {
  const color =
    isOff ? "tertiary" : TONES[TASK_APPEARANCES[type].group.tone].foreground;

  return (
    <PreviewCard type={type}>
      <View style={styles.content}>
        <Icon name={icon} size={52} color={color} />
        <AppText variant="heading" isCentered>
          {title}
        </AppText>
      </View>
    </PreviewCard>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
});
