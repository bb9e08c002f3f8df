import { useMemo } from "react";
import { SectionList, StyleSheet } from "react-native";
import { GUTTER, SPACING } from "@/constants/theme";
import { useDisplayContext } from "@/context/time-provider";
import type { RunLogEntry } from "@/db/run-log-entry";
import {
  type DisplayContext,
  formatRelativeDay,
} from "@/schedule/format-date-time";
import { AppText } from "../AppText";
import { RunCard } from "./RunCard";

type DaySection = { key: string; data: RunLogEntry[] };

export function RunList({ entries }: { entries: readonly RunLogEntry[] }) {
  const context = useDisplayContext();
  const sections = useMemo(
    () => groupEntriesByDay(entries, context),
    [entries, context]
  );

  return (
    <SectionList<RunLogEntry, DaySection>
      sections={sections}
      windowSize={7}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => <RunCard entry={item} />}
      renderSectionHeader={({ section }) => (
        <AppText variant="section" role="heading" style={styles.day}>
          {section.key}
        </AppText>
      )}
    />
  );
}

/** Sorts by fire time, because a missed entry is logged after the time that it is dated at. */
function groupEntriesByDay(
  entries: readonly RunLogEntry[],
  context: DisplayContext
): DaySection[] {
  const sortedEntries = [...entries].sort(
    (a, b) => Date.parse(b.firedAt) - Date.parse(a.firedAt)
  );
  const sections: DaySection[] = [];

  for (const entry of sortedEntries) {
    const day = formatRelativeDay(Date.parse(entry.firedAt), context, "long");
    if (sections.at(-1)?.key !== day) sections.push({ key: day, data: [] });
    sections.at(-1)?.data.push(entry);
  }
  return sections;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACING.lg },
  day: { paddingVertical: SPACING.sm },
});
