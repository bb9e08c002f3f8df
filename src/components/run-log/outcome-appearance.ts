import type { Tone } from "@/constants/theme";
import type { RunOutcome, TaskResult } from "@/db/run-log-entry";

type OutcomeAppearance = { label: string; icon: string; tone: Tone };

export const OUTCOME_APPEARANCES: Record<
  RunOutcome | TaskResult["status"],
  OutcomeAppearance
> = {
  pending: { label: "Waiting", icon: "clock", tone: "info" },
  running: { label: "Running", icon: "circle-play", tone: "info" },
  ok: { label: "OK", icon: "circle-check", tone: "success" },
  skipped: { label: "Skipped", icon: "circle-minus", tone: "neutral" },
  failed: { label: "Failed", icon: "circle-exclamation", tone: "error" },
  missed: { label: "Missed", icon: "triangle-exclamation", tone: "accent" },
};
