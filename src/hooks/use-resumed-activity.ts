import { useSyncExternalStore } from "react";
import { usePlatform } from "@/context/services";
import type { ActivityName } from "@/platform/activities";

export function useResumedActivity(): ActivityName | null {
  const { activities } = usePlatform();
  return useSyncExternalStore(
    activities.onResumedActivityChange,
    activities.getResumedActivity
  );
}
