import { PERMISSION_NAMES } from "@/constants/permissions";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@/constants/time";
import { getIanaTimeZone } from "@test/fakes/iana-time-zone";
import { ACTION_CALL_NAMES } from "./intercept-calls";
import { type Simulation, ZONE_NAMES } from "./simulation-state";
import { parseItems, STORAGE_KEYS } from "./stored-items";
import { USER_EVENTS } from "./user-events";

/** About the number of call and return points from an alarm to the end of its run. */
const MAX_TRIGGER_CALL_COUNT = 50;
const MAX_FAULT_EVENT_COUNT = 5;
/** Ends a fault after some hours of failing retries, which would dominate the run time. */
const MAX_FAULT_CALL_COUNT = 200;

export const FAULT_EVENTS = {
  killProcess,
  killAtCall: (simulation: Simulation) => runAtCall(simulation, killProcess),
  alarmAtCall: (simulation: Simulation) =>
    runAtCall(simulation, deliverExtraAlarm),
  commandAtCall: (simulation: Simulation) =>
    runAtCall(
      simulation,
      simulation.random.pickItem(Object.values(USER_EVENTS))
    ),
  failWritesAtCall: (simulation: Simulation) =>
    runAtCall(simulation, failWrites),

  reboot(simulation: Simulation) {
    killProcess(simulation);
    simulation.phone.reboot();
  },

  async powerOff(simulation: Simulation) {
    const { phone, random } = simulation;
    killProcess(simulation);
    phone.powerOff();
    await phone.advanceBy(random.getDurationMs(MINUTE_MS, 7 * DAY_MS));
    phone.powerOn();
  },

  stepClock({ phone, random }: Simulation) {
    const stepMs = random.getDurationMs(30 * SECOND_MS, 30 * DAY_MS);
    phone.setTime(phone.clock.getNowMs() + random.pickItem([-stepMs, stepMs]));
  },

  changeZone: ({ phone, random }: Simulation) =>
    phone.setTimeZone(getIanaTimeZone(random.pickItem(ZONE_NAMES))),

  deliverExtraAlarm,

  delayAlarms(simulation: Simulation) {
    simulation.phone.alarms.removeAll();
    simulation.delayedAlarmCount++;
    endFaultLater(simulation, () => {
      simulation.delayedAlarmCount--;
      simulation.phone.sendBroadcast();
    });
  },

  revokePermissions(simulation: Simulation) {
    const { phone, random } = simulation;
    if (random.getBoolean()) killProcess(simulation);
    for (const name of random.pickSubset(PERMISSION_NAMES)) {
      phone.setPermission(name, "denied");
      if (name === "exactAlarms") simulation.period.hasBlockedStep = true;
      endFaultLater(simulation, () => phone.setPermission(name, "granted"));
    }
  },

  hangActions: (simulation: Simulation) =>
    failCalls(
      simulation,
      simulation.random.pickSubset(ACTION_CALL_NAMES),
      "hang"
    ),
  failActions: (simulation: Simulation) =>
    failCalls(
      simulation,
      simulation.random.pickSubset(ACTION_CALL_NAMES),
      "throw"
    ),
  refuseAlarms: (simulation: Simulation) =>
    failCalls(simulation, ["alarms.set"], "throw"),

  failReads(simulation: Simulation) {
    // A process reads each key once.
    killProcess(simulation);
    failKeys(simulation, simulation.phone.store.unreadableKeys);
  },

  failWrites,
  damageValue,
};

function killProcess(simulation: Simulation): void {
  simulation.phone.killProcess();
  simulation.pendingCommands.clear();
  simulation.hasUncommittedStep = false;
}

/** Early before the timer's fire time, a duplicate after it, and stale for an unknown id. */
function deliverExtraAlarm({ phone, random, timers }: Simulation): void {
  phone.alarms.fireAlarm(random.pickItem([...timers.keys(), "deleted-timer"]));
}

function runAtCall(
  simulation: Simulation,
  run: (simulation: Simulation) => void
): void {
  simulation.callTriggers.add({
    remainingCallCount: simulation.random.getInteger(1, MAX_TRIGGER_CALL_COUNT),
    run: () => run(simulation),
  });
}

/** A fault lasts for some events, so that faults overlap each other and the user's commands. */
function endFaultLater(
  { activeFaults, callTriggers, random }: Simulation,
  end: () => void
): void {
  const fault = {
    remainingEventCount: random.getInteger(1, MAX_FAULT_EVENT_COUNT),
    end() {
      if (activeFaults.delete(fault)) end();
    },
  };
  activeFaults.add(fault);
  callTriggers.add({
    remainingCallCount: MAX_FAULT_CALL_COUNT,
    run: fault.end,
  });
}

function failCalls(
  simulation: Simulation,
  names: string[],
  fault: "hang" | "throw"
): void {
  for (const name of names) {
    simulation.callFaults.set(name, fault);
    endFaultLater(simulation, () => simulation.callFaults.delete(name));
  }
}

function failWrites(simulation: Simulation): void {
  failKeys(simulation, simulation.phone.store.unwritableKeys);
}

function failKeys(simulation: Simulation, failingKeys: Set<string>): void {
  for (const key of simulation.random.pickSubset(STORAGE_KEYS)) {
    failingKeys.add(key);
    endFaultLater(simulation, () => failingKeys.delete(key));
  }
}

/** Truncates a stored value, or replaces one of its records with an invalid one. */
function damageValue(simulation: Simulation): void {
  const { damagedTimerIds, damagedValues, phone, random, timers } = simulation;
  const key = random.pickItem(STORAGE_KEYS);
  const json = phone.store.values.get(key);
  if (json === undefined || damagedValues.has(key)) return;
  killProcess(simulation);

  const value = JSON.parse(json);
  value.items[random.getInteger(0, value.items.length)] = {};
  const damagedJson =
    random.getBoolean(0.25) ?
      json.slice(0, random.getInteger(0, json.length - 1))
    : JSON.stringify(value);
  phone.store.values.set(key, damagedJson);
  damagedValues.set(key, damagedJson);
  if (key !== "timers") return;

  const intactIds = parseItems(damagedJson).map(({ id }) => id);
  for (const timerId of timers.keys()) {
    if (intactIds.includes(timerId)) continue;
    timers.delete(timerId);
    damagedTimerIds.add(timerId);
  }
}
