/** Adds `value` to `ascendingValues` in order, unless it is already there. */
export function insertUnique(ascendingValues: number[], value: number): void {
  if (value > (ascendingValues.at(-1) ?? -Infinity)) {
    ascendingValues.push(value);
    return;
  }
  const index = ascendingValues.findIndex((candidate) => candidate >= value);
  if (ascendingValues[index] !== value) ascendingValues.splice(index, 0, value);
}
