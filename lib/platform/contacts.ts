/** One address of a person. `name` is empty if it is unknown. */
export interface Contact {
  name: string;
  email: string;
}

/** `denied` can be changed only in the system settings. */
export type ContactsAccess = "undetermined" | "granted" | "denied";

export interface ContactsService {
  getAccess(): Promise<ContactsAccess>;
  requestAccess(): Promise<void>;
  /** Returns one element per address, as it was typed into the address book. */
  listContacts(): Promise<Contact[]>;
}
