import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";
import { useColors } from "@/hooks/use-theme";
import {
  BRIGHTNESS_RANGE,
  type BrightnessParams,
  DEFAULT_BRIGHTNESS_LEVEL,
} from "@/tasks/brightness";
import { ChoiceChips } from "../ChoiceChips";
import { Field } from "../fields/Field";
import { PercentSlider } from "../fields/PercentSlider";
import { PreviewCard } from "./PreviewCard";
import type { TaskFormProps } from "./task-form-props";

const RAY_COUNT = 12;

const MODE_CHOICES = [
  { value: false, label: "Set level" },
  { value: true, label: "Automatic" },
];

export function BrightnessForm({
  params: { level },
  onChange,
}: TaskFormProps<"brightness">) {
  const [manualLevel, setManualLevel] = useState(DEFAULT_BRIGHTNESS_LEVEL);

  function changeMode(isAutomatic: boolean) {
    if (level !== "auto") setManualLevel(level);
    onChange({ level: isAutomatic ? "auto" : manualLevel });
  }

  return (
    <>
      <PreviewCard type="brightness">
        <View style={styles.sun}>
          <Sun level={level} />
        </View>
      </PreviewCard>
      <Field
        hint={
          level === "auto" ?
            "The screen follows the light around you."
          : undefined
        }
      >
        <ChoiceChips
          label="Mode"
          choices={MODE_CHOICES}
          value={level === "auto"}
          onChange={changeMode}
        />
      </Field>
      {level !== "auto" && (
        <PercentSlider
          label="Level"
          hint="Android’s own slider uses another scale, so it may show a different value."
          icons={{ min: "circle-half-stroke", max: "circle-half-stroke" }}
          range={BRIGHTNESS_RANGE}
          value={level}
          onChange={(value) => onChange({ level: value })}
        />
      )}
    </>
  );
}

/** The rays grow with the level. For "auto" they run through every length. */
function Sun({ level }: BrightnessParams) {
  const color = useColors().success;

  return (
    <Svg aria-hidden width={112} height={112} viewBox="-50 -50 100 100">
      <Circle r={17} fill={color} />
      {Array.from({ length: RAY_COUNT }, (_, index) => {
        const fraction =
          level === "auto" ?
            (index + 1) / RAY_COUNT
          : level / BRIGHTNESS_RANGE.max;
        return (
          <Line
            key={index}
            y1={-27}
            y2={-27 - 20 * fraction}
            stroke={color}
            strokeWidth={5}
            strokeLinecap="round"
            transform={`rotate(${(index * 360) / RAY_COUNT})`}
          />
        );
      })}
    </Svg>
  );
}

const styles = StyleSheet.create({
  sun: { alignSelf: "center" },
});
