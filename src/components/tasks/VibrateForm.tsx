import { StyleSheet, View } from "react-native";
import { SECOND_MS } from "@/constants/time";
import { formatDuration } from "@/schedule/format-duration";
import { getVibrationLengthMs, vibrateDefinition } from "@/tasks/vibrate";
import { getFieldErrors, getFirstError } from "@/utils/validation";
import { AppText } from "../AppText";
import { Columns } from "../Columns";
import { NumberField } from "../fields/NumberField";
import { Figure } from "../Figure";
import { PreviewCard } from "./PreviewCard";
import type { TaskFormProps } from "./task-form-props";
import { VibrationWave } from "./VibrationWave";

export function VibrateForm({ params, onChange }: TaskFormProps<"vibrate">) {
  // The drawing needs valid values, so this form shows its errors as the user types.
  const errors = getFieldErrors(vibrateDefinition.paramsSchema, params);
  const isValid = getFirstError(errors) === undefined;

  return (
    <>
      <PreviewCard type="vibrate">
        <View style={styles.total}>
          <Figure
            value={isValid ? formatLength(getVibrationLengthMs(params)) : "–"}
            size="medium"
          />
          <AppText variant="smallBody" color="secondary">
            Total length
          </AppText>
        </View>
        <VibrationWave params={isValid ? params : null} />
      </PreviewCard>
      <NumberField
        label="Count"
        unit="times"
        value={params.count}
        error={errors.count}
        onChange={(count) => onChange({ count })}
      />
      <Columns>
        <NumberField
          label="Duration"
          unit="ms"
          hint="Of each vibration"
          value={params.durationMs}
          error={errors.durationMs}
          onChange={(durationMs) => onChange({ durationMs })}
        />
        <NumberField
          label="Interval"
          unit="ms"
          hint="The pause in between"
          value={params.intervalMs}
          error={errors.intervalMs}
          onChange={(intervalMs) => onChange({ intervalMs })}
        />
      </Columns>
    </>
  );
}

function formatLength(lengthMs: number): string {
  const seconds = lengthMs / SECOND_MS;
  return seconds < 60 ?
      `${Number(seconds.toFixed(2))} s`
    : formatDuration(Math.round(seconds));
}

const styles = StyleSheet.create({
  total: { alignItems: "center" },
});
