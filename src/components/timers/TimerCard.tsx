import { StyleSheet, View } from "react-native";
import { SPACING, TONES } from "@/constants/theme";
import { useIsPermissionMissing } from "@/context/engine-state";
import { useDisplayContext } from "@/context/time-provider";
import type { RunOutcome } from "@/db/run-log-entry";
import type { Timer } from "@/db/timer";
import { parseIsoDateTime, parseIsoTime } from "@/schedule/calendar";
import {
  formatInlineDay,
  formatRelativeDay,
} from "@/schedule/format-date-time";
import { formatDuration } from "@/schedule/format-duration";
import { formatScheduleSummary } from "@/schedule/schedule-summary";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { Figure, TimeFigure } from "../Figure";
import { OUTCOME_APPEARANCES } from "../run-log/outcome-appearance";
import { StatusLine } from "../StatusLine";
import { TaskCount } from "../tasks/TaskCount";
import { PauseStatus } from "./PauseStatus";

const LAST_RESULT_LABELS: Record<RunOutcome, string> = {
  running: "Started",
  ok: "Ran",
  skipped: "Task skipped",
  failed: "Failed",
  missed: "Missed",
};

type TimerProps = { timer: Timer };

export function TimerCard({ timer }: TimerProps) {
  const context = useDisplayContext();

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="label" color={timer.enabled ? "text" : "tertiary"}>
          {timer.name}
        </AppText>
        <NextFireTime timer={timer} />
      </View>
      <AppText variant="smallBody" color="secondary">
        {formatScheduleSummary(timer, context)}
      </AppText>
      <PauseStatus timer={timer} />
      <View style={styles.footer}>
        <TaskCount tasks={timer.tasks} />
        <LastResult timer={timer} />
      </View>
    </Card>
  );
}

function NextFireTime({ timer }: TimerProps) {
  const context = useDisplayContext();
  const areAlarmsRefused = useIsPermissionMissing("exactAlarms");

  if (timer.nextFireAt !== null && !areAlarmsRefused) {
    const fireTime = Date.parse(timer.nextFireAt);
    return (
      <View style={styles.nextFire}>
        <TimeFigure
          localMs={parseIsoDateTime(timer.nextFireAt)}
          size="medium"
        />
        <AppText variant="smallLabel" color="accent">
          {timer.mode === "countdown" ?
            `Ends ${formatInlineDay(fireTime, context)}`
          : formatRelativeDay(fireTime, context)}
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.nextFire}>
      {timer.mode === "countdown" ?
        <Figure
          value={formatDuration(timer.countdownSeconds)}
          size="medium"
          color="tertiary"
        />
      : <TimeFigure
          localMs={parseIsoTime(timer.time)}
          size="medium"
          color="tertiary"
        />
      }
      <AppText
        variant="smallLabel"
        color={timer.enabled ? "error" : "secondary"}
      >
        {timer.enabled ? "Needs exact alarms" : "Disabled"}
      </AppText>
    </View>
  );
}

function LastResult({ timer: { openRuns, lastRun } }: TimerProps) {
  const context = useDisplayContext();
  if (openRuns.some(({ kind }) => kind !== "missed")) {
    return (
      <StatusLine
        icon={OUTCOME_APPEARANCES.running.icon}
        color="info"
        text="Running"
      />
    );
  }
  if (!lastRun) return null;

  const { icon, tone } = OUTCOME_APPEARANCES[lastRun.outcome];
  const day = formatInlineDay(Date.parse(lastRun.firedAt), context);
  return (
    <StatusLine
      icon={icon}
      color={TONES[tone].foreground}
      text={`${LAST_RESULT_LABELS[lastRun.outcome]} ${day}`}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  // The padding of `heading` and `footer` leaves room for the row's controls.
  heading: { paddingRight: 60 },
  nextFire: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
  },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
    marginTop: SPACING.sm,
    paddingRight: SPACING.xl,
  },
});
