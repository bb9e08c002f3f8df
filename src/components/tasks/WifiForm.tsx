import { ANDROID_10_API_LEVEL } from "@/constants/api-levels";
import { usePlatform } from "@/context/services";
import { Notice } from "../Notice";
import { OptionList } from "../OptionList";
import { SettingPreview } from "./SettingPreview";
import type { TaskFormProps } from "./task-form-props";

const OPTIONS = [
  {
    value: true,
    icon: "wifi",
    label: "Turn on",
    description: "Joins a saved network in range",
  },
  {
    value: false,
    icon: "power-off",
    label: "Turn off",
    description: "Leaves mobile data as it is",
  },
];

export function WifiForm({ params, onChange }: TaskFormProps<"wifi">) {
  const message =
    usePlatform().device.apiLevel >= ANDROID_10_API_LEVEL ?
      "Android 10 and later need a tap for this. You’ll get a notification that opens the Wi-Fi switch, unless Wi-Fi is already that way."
    : "On this version of Android, Wi-Fi switches by itself.";

  return (
    <>
      <SettingPreview
        type="wifi"
        icon="wifi"
        title={params.on ? "Wi-Fi on" : "Wi-Fi off"}
        isOff={!params.on}
      />
      <OptionList
        options={OPTIONS}
        value={params.on}
        onChange={(on) => onChange({ on })}
      />
      <Notice tone="info" message={message} />
    </>
  );
}
