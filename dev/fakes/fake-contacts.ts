import type {
  Contact,
  ContactsAccess,
  ContactsService,
} from "@/lib/platform/contacts";
import { TEST_LOGINS } from "../test-logins";

/** Includes what real address books hold: duplicates, stray spaces, missing names and invalid addresses. */
const CONTACTS: Contact[] = [
  ...TEST_LOGINS.map(({ label, email }) => ({ name: label, email })),
  { name: "Zoë Lindqvist", email: "zoe@roundway.test" },
  { name: "Zoë Lindqvist", email: " Zoe@Roundway.test" },
  { name: "Amara Okafor", email: "amara@roundway.test" },
  { name: "Amara Okafor", email: "a.okafor@work.test" },
  { name: "Dad", email: "peter@roundway.test" },
  { name: "Jonas Weber", email: "jonas@roundway.test" },
  {
    name: "María del Carmen Fernández de la Torre",
    email: "maria.del.carmen.fernandez@running-club.test",
  },
  { name: "", email: "coach@running-club.test" },
  { name: "Physio", email: "ask at the desk" },
];

export interface FakeContacts extends ContactsService {
  setAccess(access: ContactsAccess): void;
}

export function createFakeContacts(): FakeContacts {
  let access: ContactsAccess = "undetermined";
  return {
    setAccess: (value) => void (access = value),
    getAccess: async () => access,
    async requestAccess() {
      if (access === "undetermined") access = "granted";
    },
    async listContacts() {
      if (access !== "granted")
        throw new Error(`listContacts requires access, got access=${access}`);
      return CONTACTS;
    },
  };
}
