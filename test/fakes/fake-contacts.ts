import type { Contact, Contacts } from "@/platform/contacts";
import type { FakePermissions } from "./fake-permissions";

export type FakeContacts = Contacts & { addressBook: Contact[] };

export function createFakeContacts(permissions: FakePermissions): FakeContacts {
  const contacts: FakeContacts = {
    addressBook: [],
    async listContacts() {
      if (!permissions.isGranted("contacts"))
        throw new Error("READ_CONTACTS is not granted");
      return contacts.addressBook;
    },
  };
  return contacts;
}
