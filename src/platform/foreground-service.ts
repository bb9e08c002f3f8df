import type { Unsubscribe } from "@/utils/observable";

export type ForegroundService = {
  /** Keeps the process alive until the engine is idle. Does nothing if already started. */
  start(): Promise<void>;
  /** Reports a tap on Stop in the service's notification. */
  onStopRequest(listener: () => void): Unsubscribe;
};
