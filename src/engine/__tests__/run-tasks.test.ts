import { TASK_TIMEOUT_MS } from "@/constants/limits";
import { createFakeClock } from "@test/fakes/fake-clock";
import { createFakeDeviceActions } from "@test/fakes/fake-device-actions";
import { buildTask } from "@test/support/builders";
import { runTasks } from "../runs/run-tasks";

const neverResolve = () => new Promise(() => {});

function startTasks(tasks, scripts) {
  const clock = createFakeClock(0);
  const { actions, calls } = createFakeDeviceActions(scripts);
  const { signal } = new AbortController();
  const results = [];
  runTasks(tasks, {
    actions,
    clock,
    context: {},
    runSignal: signal,
    soundSignal: signal,
    onResult: async ({ type }, outcome) => results.push({ type, ...outcome }),
  });
  return { clock, calls, results };
}

test("tasks report in order, each with its action's result", async () => {
  const { clock, results } = startTasks(
    [buildTask("groupSms"), buildTask("wifi"), buildTask("dialog")],
    {
      groupSms: async () => ({ status: "failed", message: "Refused" }),
      wifi: async () => ({ status: "skipped", message: "Blocked" }),
    }
  );
  await clock.advanceBy(0);
  expect(results.map(({ type, status }) => `${type} ${status}`)).toEqual([
    "groupSms failed",
    "wifi skipped",
    "dialog ok",
  ]);
});

test("an action that throws fails without showing its exception", async () => {
  const { clock, results } = startTasks([buildTask("wifi")], {
    wifi: () => Promise.reject(new Error("java.lang.SecurityException")),
  });
  await clock.advanceBy(0);
  expect(results).toMatchObject([
    { status: "failed", message: "Android refused this task." },
  ]);
});

test("an action is cut off after 30 seconds, and the next task runs", async () => {
  const { clock, results } = startTasks(
    [buildTask("wifi"), buildTask("dialog")],
    { wifi: neverResolve }
  );
  await clock.advanceBy(TASK_TIMEOUT_MS - 1);
  expect(results).toEqual([]);
  await clock.advanceBy(1);
  expect(results).toMatchObject([
    { status: "failed", message: expect.stringMatching(/^Timeout/) },
    { status: "ok" },
  ]);
});

test("the timeout aborts the action", async () => {
  const { clock, calls } = startTasks([buildTask("wifi")], {
    wifi: neverResolve,
  });
  await clock.advanceBy(TASK_TIMEOUT_MS);
  expect(calls[0].context.signal.aborted).toBe(true);
});

test("a recording's timeout counts from its planned end", async () => {
  const task = buildTask("recordPlay", {
    action: "record",
    recordSeconds: 600,
  });
  const { clock, results } = startTasks([task], { recordPlay: neverResolve });
  await clock.advanceBy(600_000 + TASK_TIMEOUT_MS - 1);
  expect(results).toEqual([]);
  await clock.advanceBy(1);
  expect(results).toMatchObject([{ status: "failed" }]);
});
