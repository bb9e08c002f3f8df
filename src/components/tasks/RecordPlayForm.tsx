import { useState } from "react";
import { useEditorRecording, useLoadStatus } from "@/context/engine-state";
import { useEngine, usePlatform } from "@/context/services";
import { useClipOptions } from "@/hooks/use-clip-options";
import {
  recordPlayDefinition,
  type RecordPlayParams,
} from "@/tasks/record-play";
import { Card } from "../Card";
import { Field } from "../fields/Field";
import { NumberField } from "../fields/NumberField";
import { IconTile } from "../IconTile";
import { ListItem } from "../ListItem";
import { Notice } from "../Notice";
import { type Option, OptionList } from "../OptionList";
import { ClipList } from "./ClipList";
import { ClipRecorder } from "./ClipRecorder";
import type { TaskFormProps } from "./task-form-props";

const ACTION_OPTIONS: Option<RecordPlayParams["action"]>[] = [
  {
    value: "play",
    icon: "play",
    label: "Play a clip",
    description: "One that you record beforehand",
  },
  {
    value: "record",
    icon: "microphone",
    label: "Record a clip",
    description: "When the timer fires",
  },
];

export function RecordPlayForm({
  params,
  errors,
  onChange,
}: TaskFormProps<"recordPlay">) {
  const engine = useEngine();
  const { generateId } = usePlatform();
  const status = useLoadStatus("clips");
  const isRecording = useEditorRecording() !== null;
  const clipOptions = useClipOptions();

  const isRecordTask = params.action === "record";
  const isKnownClip = clipOptions.some(
    ({ clipId }) => clipId === params.clipId
  );
  const isClipDeleted =
    status === "ready" &&
    !isRecordTask &&
    !isRecording &&
    params.clipId !== "" &&
    !isKnownClip;
  const newClipOption = {
    clipId: isKnownClip ? "" : params.clipId,
    timerNames: [],
  };
  const options = isRecordTask ? [newClipOption, ...clipOptions] : clipOptions;
  const selectClip = (clipId: string) =>
    onChange({ clipId: clipId || generateId() });

  // Each action keeps its own values. A record task starts on a new clip, so
  // that it replaces none unless the user chooses to.
  const [otherActionParams, setOtherActionParams] = useState<RecordPlayParams>(
    () => ({
      ...recordPlayDefinition.defaultParams,
      ...(!isRecordTask && { action: "record", clipId: generateId() }),
    })
  );

  function switchAction() {
    setOtherActionParams(params);
    onChange(otherActionParams);
  }

  return (
    <>
      <OptionList
        options={ACTION_OPTIONS}
        value={params.action}
        onChange={switchAction}
      />
      {!isRecordTask && (
        <ClipRecorder
          clipId={params.clipId}
          onChange={(clipId) => onChange({ clipId })}
        />
      )}
      {isRecordTask && (
        <NumberField
          label="Record for"
          unit="sec"
          hint="A screen with Stop always shows while it records."
          value={params.recordSeconds}
          error={errors.recordSeconds}
          onChange={(recordSeconds) => onChange({ recordSeconds })}
        />
      )}
      <Field
        label={isRecordTask ? "Save as" : "Clips"}
        hint={
          isRecordTask ?
            "Each run, and Test, replaces the chosen clip with the new recording."
          : undefined
        }
        error={errors.clipId}
      >
        {status === "error" && (
          <Notice
            tone="error"
            message="Your clips couldn’t be read."
            action={{ label: "Retry", onPress: engine.refreshState }}
          />
        )}
        {isClipDeleted && (
          <Notice
            tone="accent"
            message="This task’s clip was deleted. Choose or record another."
          />
        )}
        {options.length > 0 && (
          <ClipList
            options={options}
            selectedClipId={params.clipId}
            onSelect={selectClip}
          />
        )}
        {options.length === 0 && status !== "error" && (
          <Card>
            <ListItem
              leading={<IconTile icon="microphone-lines" />}
              title={status === "loading" ? "Loading clips…" : "No clips yet"}
              subtitle="Tap Record to make one."
            />
          </Card>
        )}
      </Field>
    </>
  );
}
