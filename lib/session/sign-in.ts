import type { SignInReply } from "@roundway/core/schemas/auth";
import type { ApiClient } from "@/lib/api/api-client";
import type {
  PasskeyCreationOptions,
  PasskeyRequestOptions,
  PasskeyService,
} from "@/lib/platform/passkeys";
import type { Runtime } from "@/lib/runtime";

export function requestSignInCode(
  { publicApi }: Runtime,
  email: string,
): Promise<void> {
  return publicApi.requestJson("POST", "/auth/code", { body: { email } });
}

export async function signInWithCode(
  { publicApi, session }: Runtime,
  email: string,
  code: string,
): Promise<void> {
  await session.signIn(
    await publicApi.requestJson<SignInReply>("POST", "/auth/verify", {
      body: { email, code },
    }),
  );
}

/** Does nothing when the user dismisses the passkey prompt. */
export async function signInWithPasskey(
  { publicApi, session }: Runtime,
  passkeys: PasskeyService,
): Promise<void> {
  const options = await publicApi.requestJson<PasskeyRequestOptions>(
    "POST",
    "/auth/passkey/options",
  );
  const credential = await passkeys.getCredential(options);
  if (!credential) return;
  await session.signIn(
    await publicApi.requestJson<SignInReply>("POST", "/auth/passkey/verify", {
      body: credential,
    }),
  );
}

/** Resolves to false when the user dismisses the passkey prompt. */
export async function registerPasskey(
  api: ApiClient,
  passkeys: PasskeyService,
): Promise<boolean> {
  const options = await api.requestJson<PasskeyCreationOptions>(
    "POST",
    "/auth/passkey/options",
  );
  const credential = await passkeys.createCredential(options);
  if (credential)
    await api.requestJson("POST", "/auth/passkey/verify", { body: credential });
  return credential !== null;
}
