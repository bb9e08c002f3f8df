import {
  SOUND_PROFILE_LABELS,
  SOUND_PROFILES,
  type SoundProfile,
} from "@/tasks/sound-profile";
import { Field } from "../fields/Field";
import { Notice } from "../Notice";
import { OptionList } from "../OptionList";
import { SettingPreview } from "./SettingPreview";
import type { TaskFormProps } from "./task-form-props";

const DETAILS: Record<SoundProfile, { icon: string; description: string }> = {
  silent: { icon: "volume-xmark", description: "No ringing and no vibration" },
  vibrate: { icon: "wave-square", description: "Vibrates instead of ringing" },
  normal: {
    icon: "volume-low",
    description: "Rings at the current ring volume",
  },
  loud: { icon: "volume-high", description: "Rings at full volume" },
};

const OPTIONS = SOUND_PROFILES.map((value) => ({
  value,
  label: SOUND_PROFILE_LABELS[value],
  ...DETAILS[value],
}));

export function SoundProfileForm({
  params,
  onChange,
}: TaskFormProps<"soundProfile">) {
  return (
    <>
      <SettingPreview
        type="soundProfile"
        icon={DETAILS[params.profile].icon}
        title={`${SOUND_PROFILE_LABELS[params.profile]} mode`}
      />
      <Field hint="The profile stays until something changes it. To switch back later, add a second timer, or duplicate this one.">
        <OptionList
          options={OPTIONS}
          value={params.profile}
          onChange={(profile) => onChange({ profile })}
        />
      </Field>
      {params.profile === "silent" && (
        <Notice
          tone="info"
          message="On many phones, silent also turns on Do Not Disturb."
        />
      )}
    </>
  );
}
