import { DAY_MS } from "@/constants/time";
import type { StorageKey } from "@/db/database";
import { formatIsoDateTime } from "@/schedule/calendar";
import type { TimeContext } from "@/schedule/time-zone";
import { createTestPhone, type TestPhone } from "@test/support/test-phone";
import { createRandom, type Random } from "./random";
import type { StoredItem } from "./stored-items";
import type { DueTime, ModelTimer } from "./timer-model";

/** Gaps at 02:00, at midnight and of 30 minutes, no daylight saving, and both extremes. */
export const ZONE_NAMES = [
  "Europe/Berlin",
  "Europe/London",
  "America/New_York",
  "America/Santiago",
  "America/Nuuk",
  "Australia/Lord_Howe",
  "Asia/Kathmandu",
  "Pacific/Kiritimati",
  "Pacific/Pago_Pago",
];

/** A user's command that has not settled, and whose process is alive. */
export type PendingCommand = {
  /** The timer that the command changes, and its change to the model. */
  change?: { timerId: string; updateModel(): void };
  /** The timer that the command may start once. */
  manualRunTimerId?: string;
  mayRemoveItem?(key: StorageKey, item: StoredItem): boolean;
};

/** What was expected and observed since the engine was last idle. */
export type Period = {
  dueTimes: (DueTime & {
    timerId: string;
    stepMs: number;
    hasStarted: boolean;
  })[];
  logEntries: Map<string | undefined, StoredItem>;
  startedTimerIds: Set<string>;
  notificationIds: Set<string | undefined>;
  hasLogError: boolean;
  /** Exact alarms were refused, or the timers could not be written. */
  hasBlockedStep: boolean;
};

export type Simulation = {
  random: Random;
  phone: TestPhone;
  /** The model, in order of creation. */
  timers: Map<string, ModelTimer>;
  pendingCommands: Set<PendingCommand>;
  activeFaults: Set<{ remainingEventCount: number; end(): void }>;
  /** Actions that wait for a number of platform calls. */
  callTriggers: Set<{ remainingCallCount: number; run(): void }>;
  /** By call name, such as "sms.sendMessage". */
  callFaults: Map<string, "hang" | "throw">;
  delayedAlarmCount: number;
  /** True from a step's clock reading until its write lands or fails. */
  hasUncommittedStep: boolean;
  /** Values that the simulation damaged, until the engine replaces them. */
  damagedValues: Map<string, string>;
  damagedTimerIds: Set<string>;
  period: Period;
  startedFireTimes: Set<string>;
  /** Findings of the observers, which the invariants report. */
  repeatedFireTimes: string[];
  unexpectedStarts: string[];
  lostItems: string[];
  /** How often each event and outcome occurred. */
  counts: Map<string, number>;
};

export function createPeriod(): Period {
  return {
    dueTimes: [],
    logEntries: new Map(),
    startedTimerIds: new Set(),
    notificationIds: new Set(),
    hasLogError: false,
    hasBlockedStep: false,
  };
}

export function createSimulation(
  seed: number,
  counts: Map<string, number>
): Simulation {
  const random = createRandom(seed);
  const startMs = Date.UTC(2027, 0) + random.getInteger(0, 730 * DAY_MS);
  return {
    random,
    phone: createTestPhone({
      now: formatIsoDateTime(startMs),
      zoneName: random.pickItem(ZONE_NAMES),
    }),
    timers: new Map(),
    pendingCommands: new Set(),
    activeFaults: new Set(),
    callTriggers: new Set(),
    callFaults: new Map(),
    delayedAlarmCount: 0,
    hasUncommittedStep: false,
    damagedValues: new Map(),
    damagedTimerIds: new Set(),
    period: createPeriod(),
    startedFireTimes: new Set(),
    repeatedFireTimes: [],
    unexpectedStarts: [],
    lostItems: [],
    counts,
  };
}

export function getTimeContext({ phone }: Simulation): TimeContext {
  return { nowMs: phone.clock.getNowMs(), timeZone: phone.timeZone };
}

export function incrementCount({ counts }: Simulation, name: string): void {
  counts.set(name, (counts.get(name) ?? 0) + 1);
}

/** Reports whether the engine can dispatch, and has no retry or late alarm to wait for. */
export function isEngineIdle({
  phone,
  delayedAlarmCount,
}: Simulation): boolean {
  return (
    phone.permissions.isGranted("exactAlarms") &&
    !phone.alarms.hasRetryAlarm() &&
    delayedAlarmCount === 0
  );
}
