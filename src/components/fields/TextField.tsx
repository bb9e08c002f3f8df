import { countCharacters } from "@/utils/text";
import { AppText } from "../AppText";
import { Field, type FieldProps } from "./Field";
import { InputCell, type InputCellProps } from "./InputCell";

type TextFieldProps = InputCellProps &
  Pick<FieldProps, "hint" | "error"> & {
    label: string;
    value: string;
    maxLength: number;
  };

/** Counts against `maxLength` without enforcing it, so pasted text is never cut off. */
export function TextField({
  label,
  hint,
  error,
  maxLength,
  ...inputProps
}: TextFieldProps) {
  const length = countCharacters(inputProps.value);

  return (
    <Field
      label={label}
      accessory={<Counter count={length} maxCount={maxLength} />}
      hint={hint}
      error={error}
    >
      <InputCell
        aria-label={label}
        hasError={error !== undefined || length > maxLength}
        {...inputProps}
      />
    </Field>
  );
}

export function Counter({
  count,
  maxCount,
}: {
  count: number;
  maxCount: number;
}) {
  return (
    <AppText variant="caption" color={count > maxCount ? "error" : "tertiary"}>
      {count}/{maxCount}
    </AppText>
  );
}
