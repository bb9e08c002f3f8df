import { TASK_TIMEOUT_MS } from "@/constants/limits";

/** Fires `tasks` at 08:00 from a dead process, and returns their logged results. */
export async function fireTasks(
  phone,
  tasks,
  { elapsedMs = TASK_TIMEOUT_MS } = {}
) {
  await phone.saveTimer({ tasks });
  phone.killProcess();
  await phone.advanceTo("2027-01-08T08:00");
  await phone.advanceBy(elapsedMs);
  return phone.readRunLog()[0].results;
}

export async function fireTask(phone, task, options) {
  return (await fireTasks(phone, [task], options))[0];
}
