import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { CountdownDial } from "@/components/countdown/CountdownDial";
import { PermissionNotice } from "@/components/permissions/PermissionNotice";
import { Screen, screenStyles } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Section } from "@/components/Section";
import { TaskSummary } from "@/components/tasks/TaskSummary";
import { SPACING } from "@/constants/theme";
import { useTimer } from "@/context/engine-state";
import { getCountdownInterval } from "@/engine/timers/countdown";
import type { ScreenProps } from "@/hooks/use-app-navigation";
import { useCancelCountdown } from "@/hooks/use-cancel-countdown";

export function CountdownScreen({
  navigation,
  route,
}: ScreenProps<"Countdown">) {
  const cancelCountdown = useCancelCountdown();
  const timer = useTimer(route.params.timerId);
  const interval = timer && getCountdownInterval(timer);
  const shouldClose = useIsFocused() && !interval;

  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [navigation, shouldClose]);

  if (!timer || !interval) return null;

  return (
    <Screen
      header={<ScreenHeader backIcon="chevron-down" />}
      footer={
        <Button
          label="Cancel"
          ignoresSecondTap
          variant="secondary"
          onPress={() => cancelCountdown(timer)}
        />
      }
    >
      <ScrollView
        contentContainerStyle={[screenStyles.content, styles.content]}
      >
        <PermissionNotice names={["exactAlarms"]} />
        <AppText variant="heading" role="heading" isCentered>
          {timer.name}
        </AppText>
        <View style={styles.dial}>
          <CountdownDial interval={interval} />
        </View>
        <Section title="At zero">
          {timer.tasks.map((task) => (
            <Card key={task.id}>
              <TaskSummary task={task} />
            </Card>
          ))}
        </Section>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  dial: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: SPACING.lg,
  },
});
