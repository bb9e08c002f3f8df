import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING, TONES, TYPOGRAPHY } from "@/constants/theme";
import { MINUTE_MS } from "@/constants/time";
import { useDisplayContext } from "@/context/time-provider";
import {
  getRunOutcome,
  type RunLogEntry,
  type TaskResult,
} from "@/db/run-log-entry";
import { formatMissedMessage } from "@/engine/runs/run-entries";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useIsCompactLayout } from "@/hooks/use-is-compact-layout";
import {
  type DisplayContext,
  formatInlineDay,
  formatTime,
} from "@/schedule/format-date-time";
import { AppText } from "../AppText";
import { Badge } from "../Badge";
import { Card } from "../Card";
import { Icon } from "../Icon";
import { StatusLine } from "../StatusLine";
import { TextButton } from "../TextButton";
import { OUTCOME_APPEARANCES } from "./outcome-appearance";

export const RunCard = memo(function RunCard({
  entry,
}: {
  entry: RunLogEntry;
}) {
  const context = useDisplayContext();
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();

  return (
    <Card style={styles.card}>
      <View
        accessible
        style={[styles.header, isCompact && styles.stackedHeader]}
      >
        <AppText variant="label" style={styles.time}>
          {formatTime(Date.parse(entry.firedAt), context)}
        </AppText>
        <AppText variant="label" style={!isCompact && styles.name}>
          {entry.timerName}
        </AppText>
        <OutcomeBadge entry={entry} />
      </View>
      <RunDetail entry={entry} />
      {entry.results.map((result) => (
        <ResultLine
          key={result.taskId}
          result={result}
          firedAt={entry.firedAt}
        />
      ))}
      {entry.results.some(({ missingPermission }) => missingPermission) && (
        <TextButton
          label="Open permissions"
          variant="smallLabel"
          style={styles.link}
          onPress={() => navigation.navigate("Permissions")}
        />
      )}
    </Card>
  );
});

function OutcomeBadge({ entry }: { entry: RunLogEntry }) {
  const outcome = getRunOutcome(entry);
  const { label, tone } = OUTCOME_APPEARANCES[outcome];
  const skippedCount = entry.results.filter(
    ({ status }) => status === "skipped"
  ).length;
  return (
    <Badge
      label={outcome === "skipped" ? `${skippedCount} skipped` : label}
      tone={tone}
    />
  );
}

function RunDetail({ entry }: { entry: RunLogEntry }) {
  if (entry.kind === "missed") {
    return (
      <AppText variant="smallBody" color="secondary">
        {formatMissedMessage(entry)}
      </AppText>
    );
  }
  if (entry.kind === "manual")
    return <StatusLine icon="play" color="tertiary" text="Manual run" />;

  const latenessMs = Date.parse(entry.startedAt) - Date.parse(entry.firedAt);
  return (
    latenessMs > MINUTE_MS && (
      <StatusLine
        icon="clock"
        color="accent"
        text={`${Math.round(latenessMs / MINUTE_MS)} min late`}
      />
    )
  );
}

function ResultLine({
  result,
  firedAt,
}: {
  result: TaskResult;
  firedAt: string;
}) {
  const { icon, label: statusLabel, tone } = OUTCOME_APPEARANCES[result.status];
  const message = formatResultMessage(result, firedAt, useDisplayContext());

  return (
    <View
      accessible
      aria-label={`${result.label}, ${statusLabel.toLowerCase()}: ${message}`}
      style={styles.result}
    >
      <View style={styles.resultIcon}>
        <Icon name={icon} color={TONES[tone].foreground} />
      </View>
      <View style={styles.resultText}>
        <AppText variant="smallLabel">{result.label}</AppText>
        <AppText variant="smallBody" color="secondary">
          {message}
        </AppText>
      </View>
    </View>
  );
}

function formatResultMessage(
  { status, message, acknowledgedAt }: TaskResult,
  firedAt: string,
  context: DisplayContext
): string {
  if (acknowledgedAt === undefined)
    return status === "pending" ? "Not finished yet" : message;

  const acknowledgedMs = Date.parse(acknowledgedAt);
  const day = formatInlineDay(acknowledgedMs, context);
  const isSameDay = day === formatInlineDay(Date.parse(firedAt), context);
  const text = `You tapped OK${isSameDay ? "" : ` ${day}`} at ${formatTime(acknowledgedMs, context)}`;
  return status === "ok" ? text : `${message} ${text}.`;
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
  },
  header: {
    flexDirection: "row",
    alignItems: "flex-start",
    columnGap: SPACING.md,
  },
  stackedHeader: { flexDirection: "column" },
  time: { fontVariant: ["tabular-nums"] },
  name: { flex: 1 },
  result: { flexDirection: "row", gap: SPACING.md },
  resultIcon: {
    height: TYPOGRAPHY.smallLabel.lineHeight,
    justifyContent: "center",
  },
  resultText: { flex: 1 },
  link: {
    alignSelf: "flex-start",
    marginLeft: SPACING.lg,
    marginVertical: -SPACING.md,
  },
});
