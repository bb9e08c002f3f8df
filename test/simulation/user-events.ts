import { DAY_MS } from "@/constants/time";
import type { TimerDraft } from "@/db/timer";
import type { Engine } from "@/engine/engine";
import { formatIsoDate } from "@/schedule/calendar";
import { getLocalMs, type TimeContext } from "@/schedule/time-zone";
import { expectDueTimes } from "./observe-runs";
import { generateSchedule, generateTasks } from "./random-drafts";
import {
  getTimeContext,
  incrementCount,
  type PendingCommand,
  type Simulation,
} from "./simulation-state";
import {
  disableTimer,
  enableTimer,
  type ModelTimer,
  saveDraft,
  setPauseEnd,
  skipNextTime,
} from "./timer-model";

const TIMER_COUNT = 4;

export const USER_EVENTS = {
  createTimers(simulation: Simulation) {
    const { phone, random, timers } = simulation;
    for (let count = timers.size; count < TIMER_COUNT; count++) {
      const id = `timer-${phone.generateId()}`;
      saveTimer(simulation, {
        id,
        name: id,
        schedule: generateSchedule(random, getLocalNowMs(simulation)),
        tasks: generateTasks(random, id),
      });
    }
  },

  editSchedule: createTimerEvent((simulation, draft) =>
    saveTimer(simulation, {
      ...draft,
      schedule: generateSchedule(simulation.random, getLocalNowMs(simulation)),
    })
  ),

  editNameAndTasks: createTimerEvent((simulation, draft) =>
    saveTimer(simulation, {
      ...draft,
      name: `Name ${simulation.phone.generateId()}`,
      tasks: generateTasks(simulation.random, draft.id),
    })
  ),

  deleteTimer: createTimerEvent((simulation, { id }) =>
    sendCommand(simulation, (engine) => engine.deleteTimer(id), {
      change: { timerId: id, updateModel: () => simulation.timers.delete(id) },
      mayRemoveItem: (key, item) =>
        (key === "timers" && item.id === id) ||
        (key === "pendingDialogs" && item.timerId === id),
    })
  ),

  enableTimer: createTimerEvent((simulation, { id }) =>
    changeTimer(
      simulation,
      id,
      (engine) => engine.setTimerEnabled(id, true),
      enableTimer
    )
  ),

  disableTimer: createTimerEvent((simulation, { id }) =>
    changeTimer(
      simulation,
      id,
      (engine) => engine.setTimerEnabled(id, false),
      disableTimer
    )
  ),

  skipNextTime: createTimerEvent((simulation, { id }) =>
    changeTimer(
      simulation,
      id,
      (engine) => engine.skipNextFire(id),
      skipNextTime
    )
  ),

  pauseTimer: createTimerEvent((simulation, { id }) => {
    const date = formatIsoDate(
      getLocalNowMs(simulation) +
        simulation.random.getDurationMs(DAY_MS, 20 * DAY_MS)
    );
    changeTimer(
      simulation,
      id,
      (engine) => engine.pauseTimer(id, date),
      (timer, context) => setPauseEnd(timer, Date.parse(date), context)
    );
  }),

  resumeTimer: createTimerEvent((simulation, { id }) =>
    changeTimer(
      simulation,
      id,
      (engine) => engine.resumeTimer(id),
      (timer, context) => setPauseEnd(timer, null, context)
    )
  ),

  runTimerNow: createTimerEvent((simulation, { id }) =>
    sendCommand(simulation, (engine) => engine.runTimerNow(id), {
      manualRunTimerId: id,
    })
  ),

  acknowledgeDialog(simulation: Simulation) {
    const [dialog] = simulation.phone
      .getEngine()
      .state.pendingDialogs.getState().items;
    if (!dialog) return;
    sendCommand(simulation, (engine) => engine.acknowledgeDialog(dialog), {
      mayRemoveItem: (_key, item) => item.taskId === dialog.taskId,
    });
  },

  clearRunLog: (simulation: Simulation) =>
    sendCommand(simulation, (engine) => engine.clearRunLog(), {
      mayRemoveItem: (key) => key === "runLog",
    }),

  openApp: ({ phone }: Simulation) => void phone.openApp(),
  leaveApp: ({ phone }: Simulation) => phone.leaveApp(),
};

/** Picks a timer without a pending change, so that a write identifies its command. */
function createTimerEvent(
  run: (simulation: Simulation, draft: TimerDraft) => void
) {
  return (simulation: Simulation) => {
    const { pendingCommands, random, timers } = simulation;
    const busyTimerIds = [...pendingCommands].map(
      ({ change }) => change?.timerId
    );
    const drafts = [...timers.values()]
      .map(({ draft }) => draft)
      .filter(({ id }) => !busyTimerIds.includes(id));
    if (drafts.length > 0) run(simulation, random.pickItem(drafts));
  };
}

function saveTimer(simulation: Simulation, draft: TimerDraft): void {
  const { timers } = simulation;
  function updateModel(): void {
    const timer = timers.get(draft.id);
    if (timer) expectPassedTimes(simulation, timer);
    timers.set(draft.id, saveDraft(timer, draft, getTimeContext(simulation)));
  }
  sendCommand(simulation, (engine) => engine.saveTimer(draft), {
    change: { timerId: draft.id, updateModel },
  });
}

function changeTimer(
  simulation: Simulation,
  timerId: string,
  callEngine: (engine: Engine) => Promise<unknown>,
  transform: (timer: ModelTimer, context: TimeContext) => ModelTimer
): void {
  function updateModel(): void {
    const timer = simulation.timers.get(timerId);
    if (!timer) return;
    if (transform !== disableTimer) expectPassedTimes(simulation, timer);
    simulation.timers.set(
      timerId,
      transform(timer, getTimeContext(simulation))
    );
  }
  sendCommand(simulation, callEngine, { change: { timerId, updateModel } });
}

/** A change must not pass over a time that a step could have handled first. */
function expectPassedTimes(simulation: Simulation, timer: ModelTimer): void {
  if (!simulation.period.hasBlockedStep) expectDueTimes(simulation, timer);
}

/** The model takes a change when its write lands, or at the latest when it reports success. */
function sendCommand(
  simulation: Simulation,
  callEngine: (engine: Engine) => Promise<unknown>,
  command: PendingCommand
): void {
  const { pendingCommands, phone } = simulation;
  pendingCommands.add(command);
  callEngine(phone.getEngine())
    .then(
      () => {
        command.change?.updateModel();
        incrementCount(simulation, "accepted command");
      },
      () => incrementCount(simulation, "refused command")
    )
    .finally(() => pendingCommands.delete(command));
}

function getLocalNowMs({ phone }: Simulation): number {
  return getLocalMs(phone.clock.getNowMs(), phone.timeZone);
}
