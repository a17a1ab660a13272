// The mocked replies have the shapes that the library's Swift and Kotlin source produces.
import { expect, it, vi } from "vitest";
import { createContactList, filterContacts } from "@/lib/live/contact-list";
import { nativeContacts } from "@/lib/platform/native/contacts";

const expoContacts = vi.hoisted(() => ({
  Contact: { getAllDetails: vi.fn() },
  ContactField: { FULL_NAME: "fullName", EMAILS: "emails" },
  getPermissionsAsync: vi.fn(),
}));
vi.mock("expo-contacts", () => expoContacts);

it.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("maps the permission %o to %s", async (permission, expectedAccess) => {
  expoContacts.getPermissionsAsync.mockResolvedValue(permission);
  expect(await nativeContacts.getAccess()).toBe(expectedAccess);
});

it("lists each valid address once, sorted, and finds it whatever the case and accents", async () => {
  expoContacts.Contact.getAllDetails.mockResolvedValue([
    {
      fullName: null,
      emails: [{ address: "velo@home.test" }, { address: "club@run.test" }],
    },
    {
      fullName: "Vélo Shop",
      emails: [
        { address: " Velo@Home.test " },
        { address: "none" },
        { address: null },
      ],
    },
    { fullName: "Équipe", emails: [{ address: "e@work.test" }] },
    { fullName: "No Address", emails: null },
  ]);
  const contacts = createContactList(await nativeContacts.listContacts());
  expect(contacts).toMatchObject([
    { name: "", email: "club@run.test" },
    { name: "Équipe", email: "e@work.test" },
    { name: "Vélo Shop", email: "velo@home.test" },
  ]);
  expect(filterContacts(contacts, " shop  VÉLO")).toEqual([contacts[2]]);
  expect(filterContacts(contacts, "equipe work")).toEqual([contacts[1]]);
  expect(filterContacts(contacts, "")).toEqual(contacts);
});
