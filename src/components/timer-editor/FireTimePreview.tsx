import { View } from "react-native";
import { RADIUS, SPACING } from "@/constants/theme";
import { useTimer } from "@/context/engine-state";
import { useDisplayContext } from "@/context/time-provider";
import { useDraftId, useDraftSchedule } from "@/context/timer-editor-store";
import { previewFireTimes } from "@/engine/timers/upcoming-times";
import { createStylesHook } from "@/hooks/use-theme";
import {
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
import { PauseStatus } from "../timers/PauseStatus";

export const PREVIEW_FIRE_TIME_COUNT = 5;

export function FireTimePreview() {
  const styles = useStyles();
  const context = useDisplayContext();
  const schedule = useDraftSchedule();
  const storedTimer = useTimer(useDraftId());

  const error = getFirstError(validateSchedule(schedule));
  const fireTimes =
    error ?
      []
    : previewFireTimes(schedule, storedTimer, context, PREVIEW_FIRE_TIME_COUNT);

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
      {storedTimer && isSameSchedule(storedTimer, schedule) && (
        <PauseStatus timer={storedTimer} />
      )}
      {fireTimes.map((fireTime, index) => (
        <FireTimeRow key={fireTime} fireTime={fireTime} isNext={index === 0} />
      ))}
    </Card>
  );
}

function FireTimeRow({
  fireTime,
  isNext,
}: {
  fireTime: number;
  isNext: boolean;
}) {
  const styles = useStyles();
  const context = useDisplayContext();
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
      <AppText
        variant="caption"
        color={isNext ? "accent" : "tertiary"}
        style={styles.timeUntil}
      >
        {formatTimeUntil(fireTime, context)}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 10, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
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
