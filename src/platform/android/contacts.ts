import {
  Contact as ExpoContact,
  ContactField,
  ContactsSortOrder,
  type ExistingPhone,
} from "expo-contacts";
import type { ContactNumber, Contacts } from "../contacts";

/** expo-contacts reports built-in labels as identifiers, and custom ones as typed. */
const BUILT_IN_LABELS = new Map([
  ["companyMain", "Company"],
  ["faxHome", "Home fax"],
  ["faxWork", "Work fax"],
  ["isdn", "ISDN"],
  ["mms", "MMS"],
  ["otherFax", "Fax"],
  ["ttyTdd", "TTY"],
  ["workMobile", "Work mobile"],
  ["workPager", "Work pager"],
]);

function formatLabel(label: string): string {
  return (
    BUILT_IN_LABELS.get(label) ?? label.charAt(0).toUpperCase() + label.slice(1)
  );
}

function getNumbers(phones: ExistingPhone[]): ContactNumber[] {
  return phones.flatMap(({ number, label }) =>
    number ? [{ number, label: formatLabel(label ?? "") }] : []
  );
}

export const contacts: Contacts = {
  async listContacts() {
    const records = await ExpoContact.getAllDetails(
      [ContactField.FULL_NAME, ContactField.PHONES],
      { sortOrder: ContactsSortOrder.GivenName }
    );
    return records.flatMap(({ id, fullName, phones }) => {
      const numbers = getNumbers(phones ?? []);
      const [firstNumber] = numbers;
      if (!firstNumber) return [];
      return [{ id, name: fullName || firstNumber.number, numbers }];
    });
  },
};
