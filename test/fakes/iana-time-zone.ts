import { MINUTE_MS } from "@/constants/time";
import { parseIsoTime } from "@/schedule/calendar";
import type { TimeZone } from "@/schedule/time-zone";

/** Offsets change only on the quarter hour, and `Intl` is slow enough to cache. */
const CACHE_INTERVAL_MS = 15 * MINUTE_MS;

const zonesByName = new Map<string, TimeZone>();

/** Returns the zone with an IANA `name`, such as "Europe/Berlin". */
export function getIanaTimeZone(name: string): TimeZone {
  const zone = zonesByName.get(name) ?? createIanaTimeZone(name);
  zonesByName.set(name, zone);
  return zone;
}

function createIanaTimeZone(name: string): TimeZone {
  const formatter = new Intl.DateTimeFormat("en-US", {
    timeZone: name,
    timeZoneName: "longOffset",
  });
  const offsetsByInterval = new Map<number, number>();

  function readOffsetMs(epochMs: number): number {
    const [, sign, time = "00:00"] =
      /GMT([+-])(\d\d:\d\d)/.exec(formatter.format(epochMs)) ?? [];
    return sign === "-" ? -parseIsoTime(time) : parseIsoTime(time);
  }

  return {
    getUtcOffsetMs(epochMs) {
      const intervalIndex = Math.floor(epochMs / CACHE_INTERVAL_MS);
      const offsetMs =
        offsetsByInterval.get(intervalIndex) ?? readOffsetMs(epochMs);
      offsetsByInterval.set(intervalIndex, offsetMs);
      return offsetMs;
    },
  };
}
