import storedValues from "@test/fixtures/stored-format-1.json";
import { createTestPhone } from "@test/support/test-phone";

let phone;
beforeEach(async () => {
  phone = createTestPhone({ now: "2027-01-11T08:06" });
  for (const [key, value] of Object.entries(storedValues)) {
    phone.store.values.set(key, JSON.stringify(value));
  }
  phone.openApp();
  await phone.settle();
});

test.each(["timers", "runLog", "clips", "pendingDialogs"])(
  "%s in format 1 opens whole",
  (key) => {
    expect(phone.getEngine().state[key].getState()).toEqual({
      status: "ready",
      wasDamaged: false,
      items: storedValues[key].items,
    });
  }
);

test("each enabled timer in format 1 gets its alarm", () => {
  expect(Object.fromEntries(phone.alarms.timesByTimerId)).toEqual({
    once: phone.getEpochMs("2027-02-01T09:00"),
    weekly: phone.getEpochMs("2027-01-12T08:00"),
    "every-n-days": phone.getEpochMs("2027-01-12T19:30"),
    "month-days": phone.getEpochMs("2027-01-31T06:00"),
    "month-weeks": phone.getEpochMs("2027-01-29T17:00"),
    countdown: phone.getEpochMs("2027-01-11T08:09"),
  });
});
