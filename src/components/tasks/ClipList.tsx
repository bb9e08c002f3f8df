import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/constants/theme";
import { useOverlayActions } from "@/context/overlay-store";
import { useEngine } from "@/context/services";
import { useDisplayContext } from "@/context/time-provider";
import type { Clip } from "@/db/clip";
import type { ClipOption } from "@/hooks/use-clip-options";
import { useTaskTest } from "@/hooks/use-task-test";
import { formatRelativeDay, formatTime } from "@/schedule/format-date-time";
import { formatDuration } from "@/schedule/format-duration";
import { recordPlayDefinition } from "@/tasks/record-play";
import { formatList } from "@/utils/text";
import { Card } from "../Card";
import { IconButton } from "../IconButton";
import { ListItem } from "../ListItem";
import { SelectionMark } from "../SelectionMark";
import { Touchable, WIDE_PRESSED_SCALE } from "../Touchable";

const MAX_TIMER_NAME_COUNT = 10;

type SelectionProps = { isSelected: boolean; onSelect(): void };

type ClipListProps = {
  options: ClipOption[];
  selectedClipId: string;
  onSelect(clipId: string): void;
};

export function ClipList({ options, selectedClipId, onSelect }: ClipListProps) {
  return (
    <Card role="radiogroup" style={styles.card}>
      {options.map(({ clipId, clip, timerNames }) => {
        const selection = {
          isSelected: clipId === selectedClipId,
          onSelect: () => onSelect(clipId),
        };
        return clip ?
            <StoredClipRow
              key={clipId}
              clip={clip}
              timerNames={timerNames}
              {...selection}
            />
          : <ClipRow
              key={clipId}
              title={
                timerNames.length > 0 ?
                  `Clip of ${formatList(timerNames, 1)}`
                : "A new clip"
              }
              subtitle="Not recorded yet"
              {...selection}
            />;
      })}
    </Card>
  );
}

function ClipRow({
  title,
  subtitle,
  isSelected,
  onSelect,
  children,
}: PropsWithChildren<SelectionProps & { title: string; subtitle: string }>) {
  return (
    <View style={styles.row}>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        pressedScale={WIDE_PRESSED_SCALE}
        style={styles.selector}
        onPress={onSelect}
      >
        <ListItem
          leading={<SelectionMark shape="radio" isSelected={isSelected} />}
          title={title}
          subtitle={subtitle}
          style={styles.item}
        />
      </Touchable>
      {children}
    </View>
  );
}

function StoredClipRow({
  clip,
  timerNames,
  ...selection
}: SelectionProps & { clip: Clip; timerNames: string[] }) {
  const engine = useEngine();
  const context = useDisplayContext();
  const { showConfirmation, showError } = useOverlayActions();
  const { isActive, outcome, startTest, stopTest } = useTaskTest();
  const createdMs = Date.parse(clip.createdAt);
  const title = `${formatRelativeDay(createdMs, context)} ${formatTime(createdMs, context)}`;
  const usage = timerNames.length > 0 ? ` · ${formatList(timerNames, 1)}` : "";

  function playClip() {
    startTest({
      id: clip.id,
      type: "recordPlay",
      params: {
        ...recordPlayDefinition.defaultParams,
        action: "play",
        clipId: clip.id,
      },
    });
  }

  function confirmDelete() {
    showConfirmation({
      title: "Delete this clip?",
      message:
        timerNames.length > 0 ?
          `It is used by ${formatList(timerNames, MAX_TIMER_NAME_COUNT)}. Playing it there will fail until it is recorded again.`
        : "No timer uses it. It can’t be brought back.",
      confirmLabel: "Delete",
      isDestructive: true,
      onConfirm: () => engine.deleteClip(clip.id).catch(showError),
    });
  }

  return (
    <ClipRow
      title={title}
      subtitle={
        outcome?.status === "failed" ?
          outcome.message
        : `${formatDuration(clip.durationSec)}${usage}`
      }
      {...selection}
    >
      <IconButton
        icon={isActive ? "stop" : "play"}
        label={isActive ? "Stop clip" : "Play clip"}
        accessibilityHint={title}
        color="accent"
        size={16}
        onPress={isActive ? stopTest : playClip}
      />
      <IconButton
        icon="trash"
        label="Delete clip"
        accessibilityHint={title}
        size={15}
        onPress={confirmDelete}
      />
    </ClipRow>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs },
  row: { flexDirection: "row", alignItems: "center" },
  selector: { flex: 1 },
  item: { paddingRight: 0 },
});
