import { MAX_NAME_LENGTH } from "@/constants/limits";
import { DAY_MS } from "@/constants/time";
import { type MenuItem, useOverlayActions } from "@/context/overlay-store";
import { useEngine, usePlatform } from "@/context/services";
import { useDisplayContext } from "@/context/time-provider";
import { getRunOutcome } from "@/db/run-log-entry";
import { extractTimerDraft, type Timer } from "@/db/timer";
import { canPauseTimer, getPause } from "@/engine/timers/pause";
import { getUpcomingFireTimes } from "@/engine/timers/upcoming-times";
import { formatIsoDate } from "@/schedule/calendar";
import { formatTimePhrase } from "@/schedule/format-date-time";
import { formatScheduleSummary } from "@/schedule/schedule-summary";
import { getLocalMs } from "@/schedule/time-zone";
import { formatRecipients, mergeRecipients } from "@/tasks/group-sms";
import { capitalizeText } from "@/utils/text";
import { useAppNavigation } from "./use-app-navigation";
import { useOpenTimerEditor } from "./use-open-timer-editor";

/** Returns a function that opens the sheet with the actions that apply to `timer`. */
export function useTimerMenu(timer: Timer): () => void {
  const engine = useEngine();
  const { clock, pickers } = usePlatform();
  const navigation = useAppNavigation();
  const context = useDisplayContext();
  const { createTimer } = useOpenTimerEditor();
  const { showMenu, showConfirmation, showToast, showError } =
    useOverlayActions();

  function runTimer() {
    engine.runTimerNow(timer.id).then((entry) => {
      const isOk = getRunOutcome(entry) === "ok";
      showToast({
        message:
          isOk ? `${timer.name} ran.` : `Not every task of ${timer.name} ran.`,
        action: {
          label: "Details",
          onPress: () => navigation.navigate("RunLog", { timerId: timer.id }),
        },
      });
    }, showError);
  }

  function confirmRun() {
    const recipients = timer.tasks.flatMap((task) =>
      task.type === "groupSms" ? task.params.recipients : []
    );
    if (recipients.length === 0) return runTimer();
    showConfirmation({
      title: "Send texts now?",
      message: `This timer sends real texts to ${formatRecipients(mergeRecipients(recipients))}.`,
      confirmLabel: "Run and send",
      onConfirm: runTimer,
    });
  }

  function reportNextFire(change: Promise<Timer>) {
    change.then(({ nextFireAt }) => {
      if (nextFireAt)
        showToast({
          message: `Fires next ${formatTimePhrase(Date.parse(nextFireAt), context)}.`,
        });
    }, showError);
  }

  function skipFireTime(fireTime: number) {
    // The menu may have stayed open past the time that it names.
    if (fireTime > clock.getNowMs())
      reportNextFire(engine.skipNextFire(timer.id));
    else showToast({ message: "That time has already passed." });
  }

  async function pickPauseDate() {
    const tomorrow = formatIsoDate(
      getLocalMs(context.nowMs, context.timeZone) + DAY_MS
    );
    const pauseDate = timer.pausedUntil?.slice(0, 10) ?? tomorrow;
    const date = await pickers
      .pickDate(pauseDate > tomorrow ? pauseDate : tomorrow, {
        minimumDate: tomorrow,
      })
      .catch(showError);
    if (date) reportNextFire(engine.pauseTimer(timer.id, date));
  }

  function duplicateTimer() {
    const copyName = `${timer.name} copy`;
    const name = copyName.length <= MAX_NAME_LENGTH ? copyName : timer.name;
    createTimer({ ...extractTimerDraft(timer), name });
  }

  function confirmDelete() {
    showConfirmation({
      title: `Delete “${timer.name}”?`,
      message:
        "The timer and its tasks are removed. Its past runs stay in the log.",
      confirmLabel: "Delete",
      isDestructive: true,
      onConfirm: () => engine.deleteTimer(timer.id).catch(showError),
    });
  }

  function getPauseItems(): MenuItem[] {
    const pauseItem = {
      icon: "pause",
      label: "Pause until…",
      description: "Starts again by itself that day",
      onPress: pickPauseDate,
    };
    if (getPause(timer, context)) {
      const resumeTimer = () => reportNextFire(engine.resumeTimer(timer.id));
      return [
        {
          icon: "rotate-left",
          label: "Resume",
          description: "Back to its usual times",
          onPress: resumeTimer,
        },
        pauseItem,
      ];
    }

    const [fireTime] = getUpcomingFireTimes(timer, context, 1);
    if (fireTime === undefined || !canPauseTimer(timer, context)) return [];
    const skipItem = {
      icon: "forward-step",
      label: "Skip next",
      description: capitalizeText(formatTimePhrase(fireTime, context)),
      onPress: () => skipFireTime(fireTime),
    };
    // A Once timer has a single day, so there is no later date to pause until.
    return timer.mode === "once" ? [skipItem] : [skipItem, pauseItem];
  }

  return function openMenu() {
    const runItem = {
      icon: "play",
      label: "Run now",
      description:
        timer.mode === "countdown" ?
          "Without counting down. The switch starts it"
        : "Leaves the schedule as it is",
      onPress: confirmRun,
    };
    showMenu({
      title: timer.name,
      message: formatScheduleSummary(timer, context),
      items: [
        ...(timer.tasks.length > 0 ? [runItem] : []),
        ...getPauseItems(),
        { icon: "clone", label: "Duplicate", onPress: duplicateTimer },
        {
          icon: "trash",
          label: "Delete",
          isDestructive: true,
          onPress: confirmDelete,
        },
      ],
    });
  };
}
