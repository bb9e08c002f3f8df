export type DurationParts = { hours: number; minutes: number; seconds: number };

export function splitDuration(totalSeconds: number): DurationParts {
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

export function getTotalSeconds({
  hours,
  minutes,
  seconds,
}: DurationParts): number {
  return hours * 3600 + minutes * 60 + seconds;
}

/** Returns "30 s", "4 min" or "1 h 30 min". */
export function formatDuration(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSeconds);
  const parts = [];
  if (hours > 0) parts.push(`${hours} h`);
  if (minutes > 0) parts.push(`${minutes} min`);
  if (seconds > 0 || totalSeconds === 0) parts.push(`${seconds} s`);
  return parts.join(" ");
}

/** Returns "02:41", or "1:02:41" from one hour. */
export function formatDigitalDuration(totalSeconds: number): string {
  const { hours, minutes, seconds } = splitDuration(totalSeconds);
  const text = [minutes, seconds]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
  return hours > 0 ? `${hours}:${text}` : text;
}
