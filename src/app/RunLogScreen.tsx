import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/Chip";
import { LoadingList } from "@/components/LoadingList";
import { RunList } from "@/components/run-log/RunList";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { LoadErrorMessage, StateMessage } from "@/components/StateMessage";
import { TextButton } from "@/components/TextButton";
import { MAX_RUN_LOG_ENTRY_COUNT } from "@/constants/limits";
import { GUTTER, SPACING } from "@/constants/theme";
import { useLoadStatus, useRunLog, useTimer } from "@/context/engine-state";
import { useOverlayActions } from "@/context/overlay-store";
import { useEngine } from "@/context/services";
import {
  getRunOutcome,
  type RunLogEntry,
  type RunOutcome,
} from "@/db/run-log-entry";
import type { ScreenProps } from "@/hooks/use-app-navigation";

const PROBLEM_OUTCOMES: RunOutcome[] = ["failed", "missed", "skipped"];

export function RunLogScreen({
  route: {
    params: { timerId },
  },
}: ScreenProps<"RunLog">) {
  const engine = useEngine();
  const status = useLoadStatus("runLog");
  const timer = useTimer(timerId);
  const entries = useRunLog().filter(
    (entry) => timerId === undefined || entry.timerId === timerId
  );
  const canClear = timerId === undefined && entries.length > 0;

  return (
    <Screen
      header={
        <ScreenHeader
          title={timer ? `Runs of ${timer.name}` : "Run log"}
          action={canClear && <ClearButton />}
        />
      }
    >
      {status === "loading" && <LoadingList rowHeight={112} />}
      {status === "error" && (
        <LoadErrorMessage subject="the run log" onRetry={engine.refreshState} />
      )}
      {status === "ready" && entries.length === 0 && (
        <StateMessage
          icon="clock-rotate-left"
          title={timer?.lastRun ? "No recent runs" : "No runs yet"}
          message={`When a timer fires, you’ll see here what each task did. The last ${MAX_RUN_LOG_ENTRY_COUNT} runs are kept.`}
        />
      )}
      {entries.length > 0 && <FilteredRunList entries={entries} />}
    </Screen>
  );
}

function ClearButton() {
  const engine = useEngine();
  const { showConfirmation, showError } = useOverlayActions();

  function confirmClear() {
    showConfirmation({
      title: "Clear the run log?",
      message: "Every finished run is removed. Your timers stay as they are.",
      confirmLabel: "Clear",
      isDestructive: true,
      onConfirm: () => engine.clearRunLog().catch(showError),
    });
  }

  return <TextButton label="Clear" onPress={confirmClear} />;
}

function FilteredRunList({ entries }: { entries: RunLogEntry[] }) {
  const [showsProblemsOnly, setShowsProblemsOnly] = useState(false);
  const problems = entries.filter((entry) =>
    PROBLEM_OUTCOMES.includes(getRunOutcome(entry))
  );

  return (
    <>
      <View role="radiogroup" aria-label="Filter" style={styles.filters}>
        <Chip
          role="radio"
          label="All"
          isSelected={!showsProblemsOnly}
          style={styles.filter}
          onPress={() => setShowsProblemsOnly(false)}
        />
        <Chip
          role="radio"
          label={
            problems.length > 0 ? `Problems · ${problems.length}` : "Problems"
          }
          isSelected={showsProblemsOnly}
          style={styles.filter}
          onPress={() => setShowsProblemsOnly(true)}
        />
      </View>
      {showsProblemsOnly && problems.length === 0 ?
        <StateMessage
          icon="check"
          tone="success"
          title="No problems"
          message="Nothing in the log failed, was skipped or was missed."
        />
      : <RunList entries={showsProblemsOnly ? problems : entries} />}
    </>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: "row",
    gap: 6,
    paddingHorizontal: GUTTER,
    paddingBottom: SPACING.sm,
  },
  filter: { paddingHorizontal: SPACING.lg },
});
