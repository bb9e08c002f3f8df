import * as v from "valibot";
import { countCharacters } from "./text";

/** The first error message of each invalid field. Empty when the input is valid. */
export type FieldErrors<Field extends PropertyKey = string> = Partial<
  Record<Field, string>
>;

export const idSchema = v.pipe(v.string(), v.nonEmpty());

/** An ISO 8601 date and time that ends in "Z" or a UTC offset. */
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

export function createIntegerSchema(range: { min: number; max: number }) {
  const message = `Enter a whole number from ${range.min} to ${range.max}.`;
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(range.min, message),
    v.maxValue(range.max, message)
  );
}

export function createTextSchema(maxLength: number) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.check(
      (text) => countCharacters(text) <= maxLength,
      `Shorten this to ${maxLength} characters.`
    )
  );
}

/** Validates `input`, and keys each message by its top-level field. */
export function getFieldErrors(
  schema: v.GenericSchema,
  input: unknown
): FieldErrors {
  const errors: FieldErrors = {};
  for (const issue of v.safeParse(schema, input).issues ?? []) {
    errors[String(issue.path?.[0].key)] ??= issue.message;
  }
  return errors;
}

export function getFirstError(errors: FieldErrors): string | undefined {
  return Object.values(errors).find((message) => message !== undefined);
}
