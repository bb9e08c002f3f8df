import { DAY_MS } from "@/constants/time";
import { formatIsoTime, getEpochDay, parseIsoDateTime } from "./calendar";

/** No zone changes its offset and changes it back within this time. */
const MIN_OFFSET_DURATION_MS = 6 * DAY_MS;

export type TimeZone = {
  /** Returns the UTC offset in force at `epochMs`, positive east of Greenwich. */
  getUtcOffsetMs(epochMs: number): number;
};

/** The one clock reading that an operation uses throughout. */
export type TimeContext = { nowMs: number; timeZone: TimeZone };

/**
 * Returns a zone that answers for up to 6 days from two lookups, each of which is
 * a native call on the phone. Use it for one computation: it misses a zone change.
 */
export function cacheUtcOffsets(timeZone: TimeZone): TimeZone {
  let startMs = Infinity;
  let durationMs = 0;
  let offsetMs = 0;

  return {
    getUtcOffsetMs(epochMs) {
      if (epochMs < startMs || epochMs > startMs + durationMs) {
        startMs = epochMs;
        offsetMs = timeZone.getUtcOffsetMs(startMs);
        const endOffsetMs = timeZone.getUtcOffsetMs(
          startMs + MIN_OFFSET_DURATION_MS
        );
        durationMs = endOffsetMs === offsetMs ? MIN_OFFSET_DURATION_MS : 0;
      }
      return offsetMs;
    },
  };
}

export function getLocalMs(epochMs: number, timeZone: TimeZone): number {
  return epochMs + timeZone.getUtcOffsetMs(epochMs);
}

export function getLocalEpochDay(epochMs: number, timeZone: TimeZone): number {
  return getEpochDay(getLocalMs(epochMs, timeZone));
}

/**
 * Converts a wall-clock time to epoch milliseconds. A time that occurs twice
 * gives its first occurrence; one that does not exist moves forward by the gap.
 */
export function resolveLocalMs(localMs: number, timeZone: TimeZone): number {
  const earlierOffsetMs = timeZone.getUtcOffsetMs(localMs - DAY_MS);
  const epochMs = localMs - earlierOffsetMs;
  const laterOffsetMs = timeZone.getUtcOffsetMs(epochMs);
  if (laterOffsetMs === earlierOffsetMs) return epochMs;

  const adjustedEpochMs = localMs - laterOffsetMs;
  const isInGap = timeZone.getUtcOffsetMs(adjustedEpochMs) !== laterOffsetMs;
  return isInGap ? epochMs : adjustedEpochMs;
}

/** Resolves the "YYYY-MM-DDTHH:mm" that starts `dateTime`, whatever offset follows it. */
export function resolveLocalDateTime(
  dateTime: string,
  timeZone: TimeZone
): number {
  return resolveLocalMs(parseIsoDateTime(dateTime), timeZone);
}

/** Returns the local time with its offset, such as "2027-01-08T08:00:00+01:00". */
export function formatTimestamp(epochMs: number, timeZone: TimeZone): string {
  const offsetMs = timeZone.getUtcOffsetMs(epochMs);
  const localTime = new Date(epochMs + offsetMs).toISOString().slice(0, 19);
  const sign = offsetMs < 0 ? "-" : "+";
  return `${localTime}${sign}${formatIsoTime(Math.abs(offsetMs))}`;
}

export function formatCurrentTimestamp({
  nowMs,
  timeZone,
}: TimeContext): string {
  return formatTimestamp(nowMs, timeZone);
}
