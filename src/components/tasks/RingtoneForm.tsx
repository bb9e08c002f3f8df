import { useState } from "react";
import { usePlatform } from "@/context/services";
import { VOLUME_RANGE } from "@/tasks/ringtone";
import { Field } from "../fields/Field";
import { NumberField } from "../fields/NumberField";
import { PercentSlider } from "../fields/PercentSlider";
import { LinkCard } from "../LinkCard";
import type { TaskFormProps } from "./task-form-props";
import { TaskIcon } from "./TaskSummary";

export function RingtoneForm({
  params,
  errors,
  onChange,
}: TaskFormProps<"ringtone">) {
  const { audioPlayer, pickers } = usePlatform();
  const [feedback, setFeedback] = useState<{ hint?: string; error?: string }>(
    {}
  );

  async function pickRingtone() {
    try {
      const ringtone = await pickers.pickRingtone(params.uri || null);
      if (!ringtone)
        return setFeedback(
          params.uri ? {} : { hint: "No ringtone was chosen." }
        );
      if (!(await audioPlayer.canOpen(ringtone.uri))) {
        return setFeedback({
          error: `Android won’t let this app play ${ringtone.title}. Choose one of the built-in ringtones.`,
        });
      }
      setFeedback({});
      onChange(ringtone);
    } catch {
      setFeedback({
        error: "The ringtone list couldn’t be opened. Please try again.",
      });
    }
  }

  return (
    <>
      <Field
        label="Sound"
        hint={feedback.hint}
        error={feedback.error ?? errors.uri}
      >
        <LinkCard
          leading={<TaskIcon type="ringtone" />}
          title={params.title || "Choose a ringtone"}
          subtitle={
            params.uri ? "Tap to change" : "From your phone’s own sounds"
          }
          onPress={pickRingtone}
        />
      </Field>
      <PercentSlider
        label="Volume"
        hint="Your media volume goes back to where it was afterwards."
        icons={{ min: "volume-low", max: "volume-high" }}
        range={VOLUME_RANGE}
        value={params.volumePct}
        onChange={(volumePct) => onChange({ volumePct })}
      />
      <NumberField
        label="Play for"
        unit="sec"
        hint="It stops sooner when you tap Stop, or OK in this timer’s dialog."
        value={params.playSeconds}
        error={errors.playSeconds}
        onChange={(playSeconds) => onChange({ playSeconds })}
      />
    </>
  );
}
