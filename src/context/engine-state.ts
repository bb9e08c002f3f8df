import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { PermissionName } from "@/constants/permissions";
import type { StorageKey } from "@/db/database";
import type { RepositoryState } from "@/db/repository";
import type { Timer } from "@/db/timer";
import {
  getMissingRequiredPermissions,
  isPermissionMissing,
} from "@/engine/permission-statuses";
import type { ActiveRecording } from "@/engine/recorder";
import type { Observable } from "@/utils/observable";
import { useEngine } from "./services";

function useRepositoryState<Value>(
  key: StorageKey,
  select: (state: RepositoryState<unknown>) => Value
): Value {
  const state: Observable<RepositoryState<unknown>> = useEngine().state[key];
  return useStore(state, select);
}

export const useLoadStatus = (key: StorageKey) =>
  useRepositoryState(key, ({ status }) => status);
export const useWasDamaged = (key: StorageKey) =>
  useRepositoryState(key, ({ wasDamaged }) => wasDamaged);

/** Renders again only when the selection differs in a shallow comparison. */
export function useTimerSelection<Value>(
  select: (timers: readonly Timer[]) => Value
): Value {
  return useStore(
    useEngine().state.timers,
    useShallow(({ items }) => select(items))
  );
}

/** Newest first. The order does not depend on fire times, so a toggle moves no row. */
export const useTimerIds = () =>
  useTimerSelection((timers) => timers.map(({ id }) => id).reverse());
export const useTimer = (timerId: string | undefined) =>
  useTimerSelection((timers) => timers.find(({ id }) => id === timerId));

export const useRunLog = () =>
  useStore(useEngine().state.runLog, ({ items }) => items);
export const useClips = () =>
  useStore(useEngine().state.clips, ({ items }) => items);
export const usePendingDialogs = () =>
  useStore(useEngine().state.pendingDialogs, ({ items }) => items);
export const useSoundSources = () => useStore(useEngine().state.soundSources);
export const useIsRunLogRequested = () =>
  useStore(useEngine().state.isRunLogRequested);
export const usePermissionStatuses = () =>
  useStore(useEngine().state.permissionStatuses);

export const useIsPermissionMissing = (name: PermissionName) =>
  useStore(useEngine().state.permissionStatuses, (statuses) =>
    isPermissionMissing(statuses[name])
  );

export function useMissingRequiredPermissions(): PermissionName[] {
  const statuses = usePermissionStatuses();
  return useTimerSelection((timers) =>
    getMissingRequiredPermissions(statuses, timers)
  );
}

function useRecording(source: ActiveRecording["source"]) {
  return useStore(useEngine().state.activeRecording, (recording) =>
    recording?.source === source ? recording : null
  );
}

export const useTaskRecording = () => useRecording("task");
export const useEditorRecording = () => useRecording("editor");

/** Reports whether the dialog screen or the recording screen has something to show. */
export function useHasAlert(): boolean {
  const dialogs = usePendingDialogs();
  return useTaskRecording() !== null || dialogs.length > 0;
}
