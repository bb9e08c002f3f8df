/** `number` is as the address book holds it. `label` is "Mobile" or the like, or empty. */
export type ContactNumber = { number: string; label: string };

export type Contact = { id: string; name: string; numbers: ContactNumber[] };

export type Contacts = {
  /** Returns the contacts that have a number, by name. Needs the contacts permission. */
  listContacts(): Promise<Contact[]>;
};
