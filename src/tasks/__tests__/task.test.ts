import { buildTask } from "@test/support/builders";
import { mergeRecipients, parseTypedRecipients } from "../group-sms";
import { normalizePhoneNumber } from "../phone-number";
import { formatTaskSummary, TASK_TYPES, validateTask } from "../task";

const buildRecipients = (numbers) =>
  numbers.map((number) => ({ name: "", number }));

test.each(TASK_TYPES)("a complete %s task is valid", (type) => {
  expect(validateTask(buildTask(type))).toEqual({});
});

describe.each([
  ["vibrate", "count", 1, 50],
  ["vibrate", "durationMs", 50, 5000],
  ["vibrate", "intervalMs", 0, 10_000],
  ["ringtone", "volumePct", 0, 100],
  ["ringtone", "playSeconds", 1, 600],
  ["brightness", "level", 1, 100],
  ["recordPlay", "recordSeconds", 1, 600],
])("%s %s", (type, field, min, max) => {
  const isValid = (value) =>
    !validateTask(buildTask(type, { [field]: value }))[field];

  test(`accepts ${min} to ${max} only`, () => {
    expect([min - 1, min, max, max + 1].map(isValid)).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });
});

test.each([
  ["dialog", "title", 60],
  ["dialog", "body", 1000],
  ["notification", "title", 60],
  ["notification", "body", 500],
  ["groupSms", "body", 1000],
])("%s %s holds %i characters", (type, field, maxLength) => {
  const isValid = (length) =>
    !validateTask(buildTask(type, { [field]: "a".repeat(length) }))[field];
  expect([maxLength, maxLength + 1].map(isValid)).toEqual([true, false]);
});

test("a dialog of white space alone is refused", () => {
  expect(validateTask(buildTask("dialog", { title: " ", body: "\n" }))).toEqual(
    { title: "Enter a title or a message." }
  );
});

test("a summary is one line", () => {
  expect(
    formatTaskSummary(buildTask("dialog", { title: "", body: "One\n\ntwo" }))
  ).toBe("One two");
});

describe("phone numbers", () => {
  test.each([
    ["+1 202 555 0101", "+12025550101"],
    ["(202) 555-0102", "2025550102"],
    ["202.555.0103", "2025550103"],
    ["\u202a+1\u00a0202\u2011555\u20110104\u202c", "+12025550104"],
    ["＋１２０２", "+1202"],
  ])("%p becomes %s", (text, expectedNumber) => {
    expect(normalizePhoneNumber(text)).toBe(expectedNumber);
  });

  test.each(["12", "call me", "1".repeat(21), "12+345"])(
    "%p is refused by name",
    (number) => {
      expect(
        validateTask(
          buildTask("groupSms", { recipients: buildRecipients([number]) })
        ).recipients
      ).toContain(`“${number}”`);
    }
  );

  test.each([
    ["+49 151 12345678", 1],
    ["202 555 0101; 202 555 0102,", 2],
    ["2025550104 2025550105", 2],
    ["+1 202 555 0101 +1 202 555 0102", 2],
  ])("%p holds %i number(s)", (text, expectedCount) => {
    expect(parseTypedRecipients(text)).toHaveLength(expectedCount);
  });

  test("duplicates merge, keeping the name", () => {
    expect(
      mergeRecipients([
        { name: "", number: "202 555 0102" },
        { name: "Ben", number: "(202) 555-0102" },
      ])
    ).toEqual([{ name: "Ben", number: "2025550102" }]);
  });

  test("a 51st recipient is refused", () => {
    const recipients = buildRecipients(
      Array.from({ length: 51 }, (_, index) => String(1000 + index))
    );
    expect(
      validateTask(buildTask("groupSms", { recipients })).recipients
    ).toContain("50 people at most");
  });
});
