import type { create, get } from "react-native-passkeys";

export type PasskeyCreationOptions = Parameters<typeof create>[0];
export type PasskeyRequestOptions = Parameters<typeof get>[0];

/** Each method resolves to the WebAuthn response as JSON, or to `null` when the user cancels. */
export interface PasskeyService {
  createCredential(options: PasskeyCreationOptions): Promise<object | null>;
  getCredential(options: PasskeyRequestOptions): Promise<object | null>;
}
