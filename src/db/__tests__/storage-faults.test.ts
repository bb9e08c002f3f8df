import { TIMER_ID } from "@test/support/builders";
import { createTestPhone } from "@test/support/test-phone";

let phone;
let storedJson;
beforeEach(async () => {
  phone = createTestPhone();
  await phone.saveTimer();
  storedJson = phone.store.values.get("timers");
  phone.killProcess();
});

async function openTimers(json = phone.store.values.get("timers")) {
  phone.killProcess();
  phone.store.values.set("timers", json);
  const { engine } = phone.openApp();
  await phone.settle();
  return engine.state.timers.getState();
}

describe("a read error", () => {
  beforeEach(() => {
    phone.store.unreadableKeys.add("timers");
  });

  test("gives empty data with an error status", async () => {
    expect(await openTimers()).toMatchObject({ status: "error", items: [] });
  });

  test("refuses a write over the key", async () => {
    await expect(phone.saveTimer({ id: "other" })).rejects.toThrow(
      "couldn’t be read"
    );
    expect(phone.store.values.get("timers")).toBe(storedJson);
  });

  test("removes no alarm", async () => {
    await openTimers();
    expect(phone.alarms.timesByTimerId.has(TIMER_ID)).toBe(true);
  });
});

describe("a damaged value", () => {
  test.each(['{"formatVersion":1,"items":[{"id', "null", ""])(
    "%p is copied to a recovery key",
    async (json) => {
      await openTimers(json);
      expect(phone.store.values.get("timers.recovery.1")).toBe(json);
    }
  );

  test("does not overwrite an earlier recovery copy", async () => {
    await openTimers("first");
    await openTimers("second");
    expect(
      [1, 2].map((copyNumber) =>
        phone.store.values.get(`timers.recovery.${copyNumber}`)
      )
    ).toEqual(["first", "second"]);
  });

  test("is left in place when its copy cannot be written", async () => {
    phone.store.unwritableKeys.add("timers.recovery.1");
    await openTimers("damaged");
    expect(phone.store.values.get("timers")).toBe("damaged");
  });

  test("is notified", async () => {
    await openTimers("damaged");
    expect(phone.getNotifications("problems")).toMatchObject([
      { title: "Some saved data was damaged" },
    ]);
  });

  test("stays flagged in later processes until the notice is dismissed", async () => {
    await openTimers("damaged");
    expect((await openTimers()).wasDamaged).toBe(true);
    await phone.getEngine().dismissDamageNotice("timers");
    expect((await openTimers()).wasDamaged).toBe(false);
  });

  test("with one invalid record still loads the others", async () => {
    const items = [{ id: "invalid" }, phone.readTimer()];
    expect(
      await openTimers(JSON.stringify({ formatVersion: 1, items }))
    ).toMatchObject({ items: [{ id: TIMER_ID }], wasDamaged: true });
  });
});

test("a value in a later format is left untouched", async () => {
  const json = JSON.stringify({ formatVersion: 2, timers: [] });
  expect((await openTimers(json)).status).toBe("error");
  expect(phone.store.values.get("timers")).toBe(json);
});
