import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@/constants/time";
import { formatCurrentTimestamp } from "@/schedule/time-zone";
import { FAULT_EVENTS } from "./fault-events";
import { interceptCalls } from "./intercept-calls";
import { FINAL_INVARIANTS, INVARIANTS } from "./invariants";
import { observeRuns } from "./observe-runs";
import { observeStore } from "./observe-store";
import {
  createPeriod,
  createSimulation,
  getTimeContext,
  incrementCount,
  isEngineIdle,
  type Simulation,
} from "./simulation-state";
import { USER_EVENTS } from "./user-events";

const YEAR_MS = 365 * DAY_MS;
const MAX_DELAY_MS = 3 * DAY_MS;
const MAX_RECOVERY_HOUR_COUNT = 24;
const REPORTED_EVENT_COUNT = 10;

export const EVENTS = Object.entries({ ...USER_EVENTS, ...FAULT_EVENTS });

export type Violation = {
  invariant: string;
  seed: number;
  details: string[];
  latestEvents: string[];
};

/** Runs one seed, and adds to `counts`. Returns the first violation of each invariant. */
export async function simulateYear(
  seed: number,
  counts: Map<string, number>
): Promise<Violation[]> {
  const simulation = createSimulation(seed, counts);
  const { phone, random } = simulation;
  const violations = new Map<string, Violation>();
  const eventLog: string[] = [];
  observeRuns(simulation);
  observeStore(simulation);
  interceptCalls(simulation);

  function checkInvariants(
    invariants: Record<string, (simulation: Simulation) => string[]>
  ): void {
    for (const [invariant, findViolations] of Object.entries(invariants)) {
      const details = [...findViolations(simulation)];
      if (details.length === 0 || violations.has(invariant)) continue;
      const latestEvents = eventLog.slice(-REPORTED_EVENT_COUNT);
      violations.set(invariant, { invariant, seed, details, latestEvents });
    }
    if (isEngineIdle(simulation)) simulation.period = createPeriod();
  }

  while (phone.clock.getElapsedMs() < YEAR_MS) {
    const [eventName, runEvent] = random.pickItem(EVENTS);
    eventLog.push(
      `${formatCurrentTimestamp(getTimeContext(simulation))} ${eventName}`
    );
    incrementCount(simulation, eventName);
    await runEvent(simulation);
    await phone.settle();
    checkInvariants(INVARIANTS);

    await phone.advanceBy(pickDelayMs(simulation));
    endExpiredFaults(simulation);
    await phone.settle();
    checkInvariants(INVARIANTS);
  }

  await recoverFromFaults(simulation);
  checkInvariants({ ...INVARIANTS, ...FINAL_INVARIANTS });
  return [...violations.values()];
}

/** Favours the moments that matter: just around a fire time, and an offset change. */
function pickDelayMs(simulation: Simulation): number {
  const { random, timers } = simulation;
  const { nowMs, timeZone } = getTimeContext(simulation);
  const nextFireMs = Math.min(
    ...[...timers.values()].map(({ pending }) => pending?.epochMs ?? Infinity)
  );
  const marginMs =
    random.pickItem([-1, 0, 1, 1]) *
    random.getDurationMs(SECOND_MS, 30 * MINUTE_MS);

  const fireDelayMs = nextFireMs + marginMs - nowMs;
  const isNearFireTime =
    random.getBoolean() && fireDelayMs > 0 && fireDelayMs < MAX_DELAY_MS;
  let delayMs =
    isNearFireTime ? fireDelayMs : (
      random.getDurationMs(SECOND_MS, MAX_DELAY_MS)
    );

  const offsetMs = timeZone.getUtcOffsetMs(nowMs);
  while (
    delayMs > 2 * HOUR_MS &&
    timeZone.getUtcOffsetMs(nowMs + delayMs - HOUR_MS) !== offsetMs
  ) {
    delayMs -= 2 * HOUR_MS;
  }
  return delayMs;
}

function endExpiredFaults({ activeFaults }: Simulation): void {
  for (const fault of activeFaults) {
    if (--fault.remainingEventCount === 0) fault.end();
  }
}

async function recoverFromFaults(simulation: Simulation): Promise<void> {
  const { activeFaults, callTriggers, phone } = simulation;
  callTriggers.clear();
  for (const fault of activeFaults) fault.end();
  phone.sendBroadcast();
  for (let hourCount = 0; hourCount < MAX_RECOVERY_HOUR_COUNT; hourCount++) {
    await phone.advanceBy(HOUR_MS);
    if (isEngineIdle(simulation)) return;
  }
}
