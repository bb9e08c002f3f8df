import { Contact } from "expo-contacts";
import { contacts } from "../contacts";

jest.mock("expo-contacts", () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: { FULL_NAME: "fullName", PHONES: "phones" },
  ContactsSortOrder: { GivenName: "givenName" },
}));

function listContactsFrom(records) {
  Contact.getAllDetails.mockResolvedValue(records);
  return contacts.listContacts();
}

test("keeps every number of a contact as the address book holds it", async () => {
  const phones = [
    { number: "+1 202 555 0101", label: "mobile" },
    { number: "(202) 555-0102", label: "home" },
  ];

  expect(
    await listContactsFrom([{ id: "1", fullName: "Ada", phones }])
  ).toEqual([
    {
      id: "1",
      name: "Ada",
      numbers: [
        { number: "+1 202 555 0101", label: "Mobile" },
        { number: "(202) 555-0102", label: "Home" },
      ],
    },
  ]);
});

test("omits contacts without a number", async () => {
  const records = [
    { id: "1", fullName: "Ada", phones: [] },
    { id: "2", fullName: "Ben", phones: [{ number: null, label: "home" }] },
    { id: "3", fullName: "Cleo", phones: null },
  ];

  expect(await listContactsFrom(records)).toEqual([]);
});

test("a contact without a name is named by its first number", async () => {
  const [contact] = await listContactsFrom([
    { id: "1", fullName: null, phones: [{ number: "2025550101" }] },
  ]);

  expect(contact.name).toBe("2025550101");
});

test.each([
  ["workMobile", "Work mobile"],
  ["Cabin in Maine", "Cabin in Maine"],
  [null, ""],
])("the label %p reads %p", async (label, expectedLabel) => {
  const [contact] = await listContactsFrom([
    { id: "1", fullName: "Ada", phones: [{ number: "2025550101", label }] },
  ]);

  expect(contact.numbers[0].label).toBe(expectedLabel);
});
