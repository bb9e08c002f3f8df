import { incrementCount, type Simulation } from "./simulation-state";

/** The calls of tasks and notifications that can be made to hang or throw. */
export const ACTION_CALL_NAMES = [
  "activities.cancelAlertNotification",
  "activities.postAlertNotification",
  "activities.startAlertActivity",
  "apps.openApp",
  "audioPlayer.play",
  "audioRecorder.start",
  "device.getVolume",
  "device.setBrightness",
  "device.setVolume",
  "notifier.post",
  "sms.sendMessage",
];

/** Nothing can interleave with these calls, because they return without an await. */
const SYNCHRONOUS_CALL_PATTERN =
  /^(clock|timeZone)\.|\.on[A-Z]|getResumedActivity|Vibration/;

/** Puts `callFaults` and `callTriggers` into effect, and records each notification attempt. */
export function interceptCalls(simulation: Simulation): void {
  const { callTriggers, phone } = simulation;
  for (const name of [...ACTION_CALL_NAMES, "alarms.set"])
    addCallFault(simulation, name);

  // The outermost wrapper, so that an attempt counts even when the phone refuses it.
  const { post } = phone.notifier;
  phone.notifier.post = (title, body, channel, options) => {
    simulation.period.notificationIds.add(options?.id);
    return post(title, body, channel, options);
  };

  phone.onCall((name) => {
    if (callTriggers.size === 0 || SYNCHRONOUS_CALL_PATTERN.test(name)) return;
    for (const trigger of callTriggers) {
      if (--trigger.remainingCallCount > 0) continue;
      callTriggers.delete(trigger);
      trigger.run();
    }
  });
}

function addCallFault(simulation: Simulation, name: string): void {
  const [serviceName = "", methodName = ""] = name.split(".");
  const service = Reflect.get(simulation.phone, serviceName);
  const method = service[methodName];

  service[methodName] = (...values: unknown[]) => {
    const fault = simulation.callFaults.get(name);
    if (!fault) return method(...values);
    incrementCount(simulation, `call made to ${fault}`);
    return fault === "hang" ?
        new Promise(() => {})
      : Promise.reject(new Error(`${name} failed`));
  };
}
