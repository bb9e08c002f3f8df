import { createMockEmitter } from "./mock-emitter";

let members;

beforeEach(() => {
  members = { apiLevel: 36, ...createMockEmitter() };
});

/** Replaces the binding. Each function is a mock that resolves with nothing by default. */
export const nativeModule = new Proxy(
  {},
  {
    get: (_target, name) =>
      (members[name] ??= jest.fn().mockResolvedValue(undefined)),
    set: (_target, name, value) => Reflect.set(members, name, value),
  }
);
