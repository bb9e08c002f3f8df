import { Fragment } from "react";
import { View } from "react-native";
import { SECOND_MS } from "@/constants/time";
import { createStylesHook } from "@/hooks/use-theme";
import { formatDuration } from "@/schedule/format-duration";
import {
  getVibrationLengthMs,
  vibrateDefinition,
  type VibrateParams,
} from "@/tasks/vibrate";
import { getFieldErrors, getFirstError } from "@/utils/validation";
import { AppText } from "../AppText";
import { Columns } from "../Columns";
import { NumberField } from "../fields/NumberField";
import { Figure } from "../Figure";
import { PreviewCard } from "./PreviewCard";
import type { TaskFormProps } from "./task-form-props";

export function VibrateForm({ params, onChange }: TaskFormProps<"vibrate">) {
  const styles = useStyles();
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
        <View style={styles.pattern}>{isValid && <Pulses {...params} />}</View>
      </PreviewCard>
      <NumberField
        label="Count"
        unit="times"
        initialValue={params.count}
        error={errors.count}
        onChange={(count) => onChange({ count })}
      />
      <Columns>
        <NumberField
          label="Duration"
          unit="ms"
          hint="Of each vibration"
          initialValue={params.durationMs}
          error={errors.durationMs}
          onChange={(durationMs) => onChange({ durationMs })}
        />
        <NumberField
          label="Interval"
          unit="ms"
          hint="The pause in between"
          initialValue={params.intervalMs}
          error={errors.intervalMs}
          onChange={(intervalMs) => onChange({ intervalMs })}
        />
      </Columns>
    </>
  );
}

/** Draws vibrations and pauses to scale. */
function Pulses({ count, durationMs, intervalMs }: VibrateParams) {
  const styles = useStyles();

  return Array.from({ length: count }, (_, index) => (
    <Fragment key={index}>
      {index > 0 && <View style={[styles.pause, { flexGrow: intervalMs }]} />}
      <View style={[styles.pulse, { flexGrow: durationMs }]} />
    </Fragment>
  ));
}

function formatLength(lengthMs: number): string {
  const seconds = lengthMs / SECOND_MS;
  return seconds < 60 ?
      `${Number(seconds.toFixed(2))} s`
    : formatDuration(Math.round(seconds));
}

const useStyles = createStylesHook((colors) => ({
  total: { alignItems: "center" },
  pattern: { height: 56, flexDirection: "row", alignItems: "center" },
  pulse: {
    minWidth: 1,
    height: "100%",
    borderRadius: 6,
    backgroundColor: colors.info,
  },
  pause: { height: 2, backgroundColor: colors.progressFill },
}));
