import { screen } from "@testing-library/react-native";
import { openNewTask, pressControls, typeText } from "@test/support/render-app";
import { createTestPhone } from "@test/support/test-phone";

let phone;
beforeEach(() => {
  phone = createTestPhone();
  phone.contacts.addressBook = [
    {
      id: "1",
      name: "Ana",
      numbers: [{ label: "Mobile", number: "+1 202 555 0101" }],
    },
    {
      id: "2",
      name: "José",
      numbers: [
        { label: "Mobile", number: "(202) 555-0102" },
        { label: "Work", number: "202.555.0103" },
      ],
    },
  ];
});

async function openEditor(body = "Hello") {
  await openNewTask(phone, "Group text");
  await typeText("Message", body);
}

async function addNumbers(...numbers) {
  for (const number of numbers) {
    await typeText("Phone number", number);
    await pressControls("Add number");
  }
}

async function saveAndReadRecipients() {
  await pressControls("Done", "Save");
  return phone
    .readTimer()
    .tasks[0].params.recipients.map(({ name, number }) =>
      `${name} ${number}`.trim()
    );
}

describe("typed numbers", () => {
  beforeEach(() => {
    phone.setPermission("contacts", "denied");
    return openEditor();
  });

  test("are accepted with punctuation, and without the contacts permission", async () => {
    await addNumbers("+1 202 555 0101", "(202) 555-0102", "202.555.0103");
    expect(await saveAndReadRecipients()).toEqual([
      "+12025550101",
      "2025550102",
      "2025550103",
    ]);
  });

  test.each(["12", "call me"])("refuse %p by name", async (text) => {
    await addNumbers(text);
    expect(
      screen.getByText(new RegExp(`^“${text}” is not a phone number`))
    ).toBeOnTheScreen();
  });

  test("include one that was typed but not added", async () => {
    await addNumbers("2025550102");
    await typeText("Phone number", "202 555 0103");
    expect(await saveAndReadRecipients()).toEqual(["2025550102", "2025550103"]);
  });

  test("can be removed", async () => {
    await addNumbers("2025550102", "2025550103");
    await pressControls("Remove 2025550102");
    expect(await saveAndReadRecipients()).toEqual(["2025550103"]);
  });
});

describe("the contact list", () => {
  async function openContacts() {
    await openEditor();
    await pressControls("Choose from contacts");
  }

  test("offers each number of a contact", async () => {
    await openContacts();
    await pressControls("Ana", "Work · 202.555.0103", "Done");
    expect(await saveAndReadRecipients()).toEqual([
      "Ana +12025550101",
      "José 2025550103",
    ]);
  });

  test.each([
    ["JOSE", 2],
    ["555-0101", 1],
  ])("finds %p in %i rows", async (query, expectedCount) => {
    await openContacts();
    await typeText("Search contacts", query);
    expect(screen.getAllByRole("checkbox")).toHaveLength(expectedCount);
  });

  test("deselects a contact on a second tap", async () => {
    await openContacts();
    await pressControls("Ana", "Ana");
    expect(screen.queryAllByRole("checkbox", { checked: true })).toEqual([]);
  });

  test("refuses a contact whose number is invalid", async () => {
    phone.contacts.addressBook[0].numbers[0].number = "*100#";
    await openContacts();
    await pressControls("Ana");
    expect(screen.getByText(/is not a phone number/)).toBeOnTheScreen();
  });

  test("refuses a 51st recipient", async () => {
    await openEditor();
    await addNumbers(
      Array.from({ length: 50 }, (_, index) => 1000 + index).join(",")
    );
    await pressControls("Choose from contacts", "Ana");
    expect(screen.getByText(/50 people at most/)).toBeOnTheScreen();
  });

  test("loads once the permission is granted in place", async () => {
    phone.setPermission("contacts", "denied");
    await openContacts();
    await pressControls("Grant");
    expect(screen.getByText("Ana")).toBeOnTheScreen();
  });

  test("says when there are no contacts", async () => {
    phone.contacts.addressBook = [];
    await openContacts();
    expect(screen.getByText("No contacts")).toBeOnTheScreen();
  });

  test("mounts only a window of 5,000 contacts", async () => {
    phone.contacts.addressBook = Array.from({ length: 5000 }, (_, index) => ({
      id: String(index),
      name: `Contact ${index}`,
      numbers: [{ label: "", number: String(10_000 + index) }],
    }));
    await openContacts();
    expect(screen.getAllByRole("checkbox").length).toBeLessThan(100);
  });
});

describe("with 15 parts for each of two recipients", () => {
  beforeEach(async () => {
    await openEditor("я".repeat(1000));
    await addNumbers("2025550101", "2025550102");
  });

  test("the editor shows the part counts", () => {
    expect(screen.getByText("15 SMS parts each, 30 in all")).toBeOnTheScreen();
  });

  test("a third recipient brings the warning", async () => {
    expect(screen.queryByText(/^Above 30/)).toBeNull();
    await addNumbers("2025550103");
    expect(screen.getByText(/^Above 30/)).toBeOnTheScreen();
  });
});

test("Test asks before it sends", async () => {
  await openEditor();
  await addNumbers("2025550102");
  await pressControls("Test");
  expect(phone.sms.submittedMessages).toHaveLength(0);
  await pressControls("Send");
  expect(phone.sms.submittedMessages).toHaveLength(1);
});
