import { useState } from "react";
import { StyleSheet } from "react-native";
import { parseWholeNumber } from "@/utils/numbers";
import { AppText } from "../AppText";
import { Field, type FieldProps } from "./Field";
import { InputCell } from "./InputCell";

type NumberFieldProps = Pick<FieldProps, "hint" | "error"> & {
  label: string;
  unit?: string;
  isLarge?: boolean;
  value: number;
  /** The value of an empty field. NaN by default, as for any text that is not a whole number. */
  emptyValue?: number;
  onChange(value: number): void;
};

/** Keeps the text as typed, and reports the number that it stands for. */
export function NumberField({
  label,
  unit,
  isLarge,
  value,
  emptyValue = NaN,
  hint,
  error,
  onChange,
}: NumberFieldProps) {
  const [typedText, setTypedText] = useState(formatNumber(value));
  const parseText = (input: string) =>
    input.trim() === "" ? emptyValue : parseWholeNumber(input);
  const text =
    Object.is(parseText(typedText), value) ? typedText : formatNumber(value);

  function handleChangeText(newText: string) {
    setTypedText(newText);
    onChange(parseText(newText));
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <InputCell
        aria-label={unit ? `${label} (${unit})` : label}
        inputMode="numeric"
        selectTextOnFocus
        value={text}
        placeholder={formatNumber(emptyValue)}
        hasError={error !== undefined}
        trailing={
          unit && (
            <AppText
              variant="smallBody"
              color="tertiary"
              aria-hidden
              style={styles.unit}
            >
              {unit}
            </AppText>
          )
        }
        style={isLarge && styles.largeInput}
        onChangeText={handleChangeText}
      />
    </Field>
  );
}

function formatNumber(value: number): string {
  return Number.isNaN(value) ? "" : String(value);
}

const styles = StyleSheet.create({
  unit: { alignSelf: "flex-end", paddingRight: 14, pointerEvents: "none" },
  largeInput: {
    paddingHorizontal: 0,
    fontSize: 36,
    fontWeight: "500",
    textAlign: "center",
  },
});
