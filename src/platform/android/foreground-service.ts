import { AppRegistry } from "react-native";
import { nativeModule } from "../../../modules/device-actions/src/native-module";
import {
  DISPATCH_TASK_KEY,
  KEEP_ALIVE_TASK_KEY,
} from "../../../modules/device-actions/src/registry-keys";
import type { ForegroundService } from "../foreground-service";

/** Neither method may reject: React Native never ends a rejected headless task. */
type HeadlessEngine = {
  dispatchDueTimers(): Promise<void>;
  waitUntilIdle(): Promise<void>;
};

let hasKeepAliveTask = false;

export const foregroundService: ForegroundService = {
  async start() {
    if (hasKeepAliveTask) return;

    hasKeepAliveTask = true;
    try {
      await nativeModule.startKeepAliveTask();
    } catch (error) {
      hasKeepAliveTask = false;
      throw error;
    }
  },
  onStopRequest(listener) {
    const subscription = nativeModule.addListener("onStopRequest", () =>
      listener()
    );
    return () => subscription.remove();
  },
};

/**
 * Registers the two tasks of the foreground service, which stops when none is
 * left. The keep-alive task dispatches nothing, so `start` cannot cause a loop.
 */
export function registerHeadlessTasks(engine: HeadlessEngine): void {
  AppRegistry.registerHeadlessTask(DISPATCH_TASK_KEY, () => async () => {
    await engine.dispatchDueTimers();
    await engine.waitUntilIdle();
  });
  AppRegistry.registerHeadlessTask(KEEP_ALIVE_TASK_KEY, () => async () => {
    await engine.waitUntilIdle();
    hasKeepAliveTask = false;
  });
}
