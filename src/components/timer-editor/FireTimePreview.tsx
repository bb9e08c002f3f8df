import { View } from "react-native";
import { RADIUS, SPACING } from "@/constants/theme";
import { SECOND_MS } from "@/constants/time";
import { useTimer } from "@/context/engine-state";
import { usePlatform } from "@/context/services";
import { useDisplayContext } from "@/context/time-provider";
import { useDraftId, useDraftSchedule } from "@/context/timer-editor-store";
import { previewFireTimes } from "@/engine/timers/upcoming-times";
import { useIsCompactLayout } from "@/hooks/use-is-compact-layout";
import { createStylesHook } from "@/hooks/use-theme";
import {
  type DisplayContext,
  formatRelativeDay,
  formatTime,
  formatTimeUntil,
} from "@/schedule/format-date-time";
import { isSameSchedule } from "@/schedule/schedule";
import {
  validateSchedule,
  validateUpcomingTime,
} from "@/schedule/validate-schedule";
import { getFirstError } from "@/utils/validation";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { IconTile } from "../IconTile";
import { ListItem } from "../ListItem";
import { StatusLine } from "../StatusLine";
import { PauseStatus } from "../timers/PauseStatus";

export const PREVIEW_FIRE_TIME_COUNT = 5;

export function FireTimePreview() {
  const styles = useStyles();
  const { clock } = usePlatform();
  // A countdown starts on the second, so the start of the minute is not precise enough.
  const nowMs = Math.floor(clock.getNowMs() / SECOND_MS) * SECOND_MS;
  const context = { ...useDisplayContext(), nowMs };
  const schedule = useDraftSchedule();
  const storedTimer = useTimer(useDraftId());

  const error = getFirstError(validateSchedule(schedule));
  const fireTimes =
    error ?
      []
    : previewFireTimes(schedule, storedTimer, context, PREVIEW_FIRE_TIME_COUNT);

  const keepsSchedule =
    storedTimer && !error && isSameSchedule(storedTimer, schedule);
  const staysDisabled =
    keepsSchedule && !storedTimer.enabled && storedTimer.tasks.length > 0;

  if (fireTimes.length === 0) {
    const reason =
      error ?? getFirstError(validateUpcomingTime(schedule, context));
    return (
      <Card style={styles.emptyCard}>
        <ListItem
          leading={<IconTile icon="calendar-xmark" />}
          title="No upcoming times"
          subtitle={reason}
        />
      </Card>
    );
  }

  return (
    <Card role="list" style={styles.card}>
      {keepsSchedule && <PauseStatus timer={storedTimer} />}
      {staysDisabled && (
        <StatusLine
          icon="power-off"
          color="secondary"
          text="Disabled until you switch it on"
        />
      )}
      {fireTimes.map((fireTime, index) => (
        <FireTimeRow
          key={fireTime}
          fireTime={fireTime}
          isNext={index === 0}
          context={context}
        />
      ))}
    </Card>
  );
}

function FireTimeRow({
  fireTime,
  isNext,
  context,
}: {
  fireTime: number;
  isNext: boolean;
  context: DisplayContext;
}) {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const day = formatRelativeDay(fireTime, context);
  const time = formatTime(fireTime, context);

  return (
    <View
      accessible
      role="listitem"
      aria-label={`${day} ${time}`}
      style={styles.row}
    >
      <View style={[styles.dot, !isNext && styles.laterDot]} />
      <AppText variant={isNext ? "smallLabel" : "smallBody"} style={styles.day}>
        {day}
      </AppText>
      <AppText variant="smallLabel" style={styles.time}>
        {time}
      </AppText>
      {!isCompact && (
        <AppText
          variant="caption"
          color={isNext ? "accent" : "tertiary"}
          style={styles.timeUntil}
        >
          {formatTimeUntil(fireTime, context)}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  emptyCard: { paddingVertical: SPACING.xs },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  dot: {
    width: 10,
    height: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentFill,
  },
  laterDot: { backgroundColor: colors.tertiary, transform: [{ scale: 0.6 }] },
  day: { flex: 1.15 },
  time: { fontVariant: ["tabular-nums"] },
  timeUntil: { flex: 1, textAlign: "right" },
}));
