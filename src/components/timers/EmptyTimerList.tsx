import { ScrollView, StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/theme";
import { useDisplayContext } from "@/context/time-provider";
import { useOpenTimerEditor } from "@/hooks/use-open-timer-editor";
import { formatScheduleSummary } from "@/schedule/schedule-summary";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { LinkCard } from "../LinkCard";
import { Logo } from "../Logo";
import { screenStyles } from "../Screen";
import { Section } from "../Section";
import { TaskIcon } from "../tasks/TaskSummary";
import { TIMER_TEMPLATES } from "./timer-templates";
import { TimerListBanners } from "./TimerListBanners";

export function EmptyTimerList() {
  const context = useDisplayContext();
  const { createTimer } = useOpenTimerEditor();

  return (
    <ScrollView contentContainerStyle={[screenStyles.content, styles.content]}>
      <TimerListBanners />
      <View style={styles.introduction}>
        <Logo size={128} />
        <AppText variant="heading" role="heading" style={styles.title}>
          No timers yet
        </AppText>
        <AppText color="secondary" isCentered style={styles.message}>
          Pick a time, add a few tasks, and your phone does them on the dot.
        </AppText>
        <Button
          label="Create"
          style={styles.button}
          onPress={() => createTimer()}
        />
      </View>
      <Section title="Or start from an idea">
        {TIMER_TEMPLATES.map((template) => (
          <LinkCard
            key={template.name}
            leading={<TaskIcon type={template.tasks[0].type} />}
            title={template.name}
            subtitle={formatScheduleSummary(template.schedule, context)}
            onPress={() => createTimer(template)}
          />
        ))}
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  introduction: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingBottom: SPACING.xl,
  },
  title: { marginTop: SPACING.lg, marginBottom: SPACING.sm },
  message: { maxWidth: 280 },
  button: { minWidth: 200, marginTop: SPACING.xl },
});
