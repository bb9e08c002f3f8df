import { useState } from "react";
import { useIsPermissionMissing, useTimer } from "@/context/engine-state";
import { useOverlayActions } from "@/context/overlay-store";
import { useEngine, usePlatform } from "@/context/services";
import { useDisplayContext } from "@/context/time-provider";
import {
  useDraftId,
  useIsDraftChanged,
  useTimerEditorActions,
} from "@/context/timer-editor-store";
import type { Timer } from "@/db/timer";
import { readTimeContext } from "@/engine/time-context";
import { validateTimerDraft } from "@/engine/timers/apply-draft";
import { formatTimePhrase } from "@/schedule/format-date-time";
import { getUserMessage } from "@/utils/errors";
import { getFirstError } from "@/utils/validation";
import { useAppNavigation } from "./use-app-navigation";
import { useDiscardGuard } from "./use-discard-guard";

/** Validates and stores the draft, then leaves the editor. A failed write keeps it open. */
export function useSaveTimer(onInvalid: () => void) {
  const engine = useEngine();
  const platform = usePlatform();
  const navigation = useAppNavigation();
  const context = useDisplayContext();
  const storedTimer = useTimer(useDraftId());
  const areAlarmsRefused = useIsPermissionMissing("exactAlarms");
  const { getDraft } = useTimerEditorActions();
  const { showToast } = useOverlayActions();
  const disableGuard = useDiscardGuard(useIsDraftChanged(), "timer");
  const [isSaving, setIsSaving] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);

  function formatSavedMessage({ tasks, nextFireAt }: Timer): string {
    if (tasks.length === 0)
      return "Saved as disabled, because it has no task yet.";
    if (nextFireAt === null)
      return "Saved. Switch it on when you want it to fire.";
    if (areAlarmsRefused)
      return "Saved. It will fire once you allow exact alarms.";
    return `Saved. Fires ${formatTimePhrase(Date.parse(nextFireAt), context)}.`;
  }

  async function saveTimer() {
    const draft = getDraft();
    setSaveError(null);
    if (
      getFirstError(
        validateTimerDraft(draft, storedTimer, readTimeContext(platform))
      )
    )
      return onInvalid();

    setIsSaving(true);
    try {
      const timer = await engine.saveTimer(draft);
      disableGuard();
      // The user may have opened another screen during the write.
      navigation.popTo("TimerList");
      showToast({ message: formatSavedMessage(timer) });
    } catch (error) {
      setSaveError(getUserMessage(error));
      setIsSaving(false);
    }
  }

  return { saveTimer, isSaving, saveError };
}
