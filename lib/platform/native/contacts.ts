import {
  Contact,
  ContactField,
  getPermissionsAsync,
  requestPermissionsAsync,
} from "expo-contacts";
import type { ContactsService } from "../contacts";

export const nativeContacts: ContactsService = {
  async getAccess() {
    const { granted, canAskAgain } = await getPermissionsAsync();
    if (granted) return "granted";
    return canAskAgain ? "undetermined" : "denied";
  },
  async requestAccess() {
    await requestPermissionsAsync();
  },
  async listContacts() {
    const people = await Contact.getAllDetails([
      ContactField.FULL_NAME,
      ContactField.EMAILS,
    ] as const);
    return people.flatMap(({ fullName, emails }) =>
      // The native records make `emails` nullable, against its declared type.
      (emails ?? []).map(({ address }) => ({
        name: fullName ?? "",
        email: address ?? "",
      })),
    );
  },
};
