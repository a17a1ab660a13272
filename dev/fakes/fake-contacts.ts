import type {
  Contact,
  ContactsAccess,
  ContactsService,
} from "@/lib/platform/contacts";
import { TEST_LOGINS } from "../test-logins";

/** Includes what real address books hold: duplicates, stray spaces, missing names and invalid addresses. */
const CONTACTS: Contact[] = [
  ...TEST_LOGINS.map(({ label, email }) => ({ name: label, email })),
  { name: "Pacer", email: "pacer@roundway.test" },
  { name: "Pacer", email: " Pacer@Roundway.test" },
  { name: "Club Captain", email: "captain@roundway.test" },
  { name: "Club Captain", email: "captain@work.test" },
  { name: "Home", email: "home@roundway.test" },
  { name: "Ride Leader", email: "leader@roundway.test" },
  {
    name: "Équipe de course du dimanche matin",
    email: "equipe.du.dimanche.matin@running-club.test",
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
