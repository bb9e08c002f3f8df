import { buildTask } from "@test/support/builders";
import { fireTask } from "@test/support/fire-tasks";
import { createTestPhone } from "@test/support/test-phone";

const recipients = ["+1 202 555 0101", "(202) 555-0102", "202.555.0103"].map(
  (number) => ({ name: "", number })
);

let phone;
beforeEach(() => {
  phone = createTestPhone();
});

const sendGroupText = (params) =>
  fireTask(phone, buildTask("groupSms", { recipients, ...params }));

test("each recipient gets one message, at the normalized number", async () => {
  expect(await sendGroupText()).toMatchObject({
    status: "ok",
    message: "Sent to 3 people",
  });
  expect(phone.sms.submittedMessages.map(({ number }) => number)).toEqual([
    "+12025550101",
    "2025550102",
    "2025550103",
  ]);
});

describe.each([
  ["161 Latin", "a".repeat(161)],
  ["71 Cyrillic", "я".repeat(71)],
])("a text of %s characters", (_name, body) => {
  test("goes as two parts", async () => {
    await sendGroupText({ body });
    expect(phone.sms.submittedMessages[0].parts).toHaveLength(2);
  });

  test("fails when its second part fails", async () => {
    phone.sms.getPartResult = async (_number, partIndex) =>
      partIndex === 1 ? "error" : "sent";
    expect(await sendGroupText({ body })).toMatchObject({ status: "failed" });
  });
});

test("a partial failure lists only the number that failed", async () => {
  phone.sms.getPartResult = async (number) =>
    number === "2025550102" ? "error" : "sent";
  expect(await sendGroupText()).toMatchObject({
    status: "failed",
    message: "Sent to 2 of 3. Failed: 2025550102.",
  });
});

test("a failed send is not retried", async () => {
  phone.sms.getPartResult = async () => "noService";
  await sendGroupText();
  await phone.advanceTo("2027-01-08T12:00");
  expect(phone.sms.submittedMessages).toHaveLength(3);
});

test("unconfirmed numbers are listed apart from failed ones", async () => {
  const results = {
    "+12025550101": new Promise(() => {}),
    2025550102: "radioOff",
    2025550103: "sent",
  };
  phone.sms.getPartResult = async (number) => results[number];
  expect((await sendGroupText()).message).toBe(
    "Sent to 1 of 3. Failed, flight mode was on: 2025550102. Not confirmed, but may still go: +12025550101."
  );
});

test("two SIMs without a default fail with that reason", async () => {
  phone.sms.availability = "noDefaultSim";
  expect(await sendGroupText()).toMatchObject({
    status: "failed",
    message: expect.stringContaining("default SIM"),
  });
});

test("without the permission, nothing is submitted", async () => {
  phone.setPermission("sms", "denied");
  expect(await sendGroupText()).toMatchObject({
    status: "failed",
    missingPermission: "sms",
  });
  expect(phone.sms.submittedMessages).toEqual([]);
});

test("a submission that throws counts as failed for that number", async () => {
  jest
    .spyOn(phone.sms, "sendMessage")
    .mockRejectedValueOnce(new Error("invalid destination"));
  expect((await sendGroupText()).message).toBe(
    "Sent to 2 of 3. Failed: +12025550101."
  );
});

test("unconfirmed numbers are still listed after a slow start", async () => {
  phone.sms.getAvailability = () =>
    new Promise((resolve) =>
      phone.clock.setTimeout(() => resolve("available"), 5000)
    );
  phone.sms.getPartResult = () => new Promise(() => {});
  expect((await sendGroupText()).message).toContain("Not confirmed");
});
