import { BRIGHTNESS_RANGE, DEFAULT_BRIGHTNESS_LEVEL } from "@/tasks/brightness";
import { PercentSlider } from "../fields/PercentSlider";
import { type Option, OptionList } from "../OptionList";
import type { TaskFormProps } from "./task-form-props";

export function BrightnessForm({
  params: { level },
  onChange,
}: TaskFormProps<"brightness">) {
  const options: Option<typeof level>[] = [
    {
      value: level === "auto" ? DEFAULT_BRIGHTNESS_LEVEL : level,
      icon: "sun",
      label: "Set level",
      description: "Stays at the level you choose",
    },
    {
      value: "auto",
      icon: "circle-half-stroke",
      label: "Automatic",
      description: "Follows the light around you",
    },
  ];
  const setLevel = (newLevel: typeof level) => onChange({ level: newLevel });

  return (
    <>
      <OptionList options={options} value={level} onChange={setLevel} />
      {level !== "auto" && (
        <PercentSlider
          label="Level"
          hint="Android’s own slider uses another scale, so it may show a different value."
          icons={{ min: "moon", max: "sun" }}
          range={BRIGHTNESS_RANGE}
          value={level}
          onChange={setLevel}
        />
      )}
    </>
  );
}
