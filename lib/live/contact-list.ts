import { emailSchema } from "@roundway/core/schemas/fields";
import { foldText } from "@roundway/core/text/fold-text";
import { sort } from "d3-array";
import type { Contact } from "@/lib/platform/contacts";

export interface ListedContact extends Contact {
  searchText: string;
}

/** Returns each valid address once, in the order of the names. */
export function createContactList(
  contacts: readonly Contact[],
): ListedContact[] {
  const contactsByEmail = new Map<string, ListedContact>();
  for (const contact of contacts) {
    const email = emailSchema.safeParse(contact.email).data;
    if (!email || contactsByEmail.get(email)?.name) continue;
    const name = contact.name.trim();
    const searchText = foldText(`${name} ${email}`).trim();
    contactsByEmail.set(email, { name, email, searchText });
  }
  return sort(contactsByEmail.values(), ({ searchText }) => searchText);
}

/** Every word of `query` has to occur in the name or the address, whatever its case and accents. */
export function filterContacts(
  contacts: readonly ListedContact[],
  query: string,
): ListedContact[] {
  const words = foldText(query).split(/\s+/);
  return contacts.filter(({ searchText }) =>
    words.every((word) => searchText.includes(word)),
  );
}
