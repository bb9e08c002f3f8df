import type { Platform } from "@/platform/platform";

/** Receives a name such as "store.set" before each call, and after an asynchronous one. */
export type CallObserver = (name: string, phase: "call" | "return") => void;

export type FakeProcess = { platform: Platform; kill(): void };

/**
 * Gives one process its view of `platform`. After `kill`, its calls no longer
 * reach the phone, its promises never settle and its callbacks never run.
 */
export function createFakeProcess(
  platform: Platform,
  observeCall: CallObserver
): FakeProcess {
  let isAlive = true;

  function guardCallback(argument: unknown): unknown {
    if (typeof argument !== "function") return argument;
    return (...values: unknown[]) => isAlive && argument(...values);
  }

  function guardCall(name: string, call: () => unknown): unknown {
    if (isAlive) observeCall(name, "call");
    // Synchronous getters must still answer, for the code that runs until the next await.
    if (!isAlive && !/\.get|generateId/.test(name))
      return new Promise(() => {});

    const result = call();
    if (!(result instanceof Promise)) return result;
    return result.finally(() => {
      if (isAlive) observeCall(name, "return");
      return isAlive ? undefined : new Promise(() => {});
    });
  }

  function guardObject<Target extends object>(
    target: Target,
    prefix: string
  ): Target {
    return new Proxy(target, {
      get(_target, key) {
        const value: unknown = Reflect.get(target, key);
        const name = `${prefix}${String(key)}`;
        if (typeof value !== "function") return value;
        return (...values: unknown[]) =>
          guardCall(name, () => value(...values.map(guardCallback)));
      },
    });
  }

  const services = Object.entries(platform).map(([name, service]) => [
    name,
    typeof service === "function" ? service : guardObject(service, `${name}.`),
  ]);

  return {
    platform: Object.fromEntries(services),
    kill() {
      isAlive = false;
    },
  };
}
