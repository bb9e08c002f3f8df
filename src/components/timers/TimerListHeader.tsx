import { View } from "react-native";
import { GUTTER, RADIUS, SPACING } from "@/constants/theme";
import {
  useIsPermissionMissing,
  useTimerSelection,
} from "@/context/engine-state";
import { useDisplayContext } from "@/context/time-provider";
import type { Timer } from "@/db/timer";
import { isCountdownRunning } from "@/engine/timers/countdown";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { createStylesHook } from "@/hooks/use-theme";
import { formatTimeUntil } from "@/schedule/format-date-time";
import { AppText } from "../AppText";
import { IconButton } from "../IconButton";

type NextFire = { timerName: string; fireTime: number };

export function TimerListHeader({ hasTimers }: { hasTimers: boolean }) {
  const styles = useStyles();
  const navigation = useAppNavigation();

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <AppText variant="screenTitle" role="heading" style={styles.fill}>
          Timers
        </AppText>
        <IconButton
          icon="clock-rotate-left"
          label="Run log"
          onPress={() => navigation.navigate("RunLog", {})}
        />
        <IconButton
          icon="shield-halved"
          label="Permissions"
          onPress={() => navigation.navigate("Permissions")}
        />
      </View>
      {hasTimers && <NextFireLine />}
    </View>
  );
}

function NextFireLine() {
  const styles = useStyles();
  const context = useDisplayContext();
  const areAlarmsRefused = useIsPermissionMissing("exactAlarms");
  // A running countdown has its own bar.
  const isRunning = (timer: Timer) => isCountdownRunning(timer, context.nowMs);
  const hasCountdown = useTimerSelection(
    (timers) => !areAlarmsRefused && timers.some(isRunning)
  );
  const nextFire = useTimerSelection((timers) =>
    areAlarmsRefused ? null : (
      findNextFire(timers.filter((timer) => !isRunning(timer)))
    )
  );

  return (
    <View style={styles.nextFire}>
      <View style={[styles.dot, nextFire && styles.activeDot]} />
      <AppText
        variant="smallBody"
        color="secondary"
        numberOfLines={2}
        style={styles.fill}
      >
        {nextFire ?
          <>
            Next: <AppText variant="smallLabel">{nextFire.timerName}</AppText>{" "}
            {formatTimeUntil(nextFire.fireTime, context)}
          </>
        : `Nothing ${hasCountdown ? "else " : ""}is scheduled`}
      </AppText>
    </View>
  );
}

function findNextFire(timers: readonly Timer[]): NextFire | null {
  let nextFire: NextFire | null = null;
  for (const { name, nextFireAt } of timers) {
    if (nextFireAt === null) continue;
    const fireTime = Date.parse(nextFireAt);
    if (!nextFire || fireTime < nextFire.fireTime)
      nextFire = { timerName: name, fireTime };
  }
  return nextFire;
}

const useStyles = createStylesHook((colors) => ({
  header: {
    paddingLeft: GUTTER,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  titleRow: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
  nextFire: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  dot: {
    width: 10,
    height: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tertiary,
  },
  activeDot: { backgroundColor: colors.accentFill },
}));
