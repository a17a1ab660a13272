import { getUser, updateProfile } from "@/lib/account/records";
import type { Runtime } from "@/lib/runtime";
import { requestSignInCode, signInWithCode } from "@/lib/session/sign-in";
import type { CaughtMessage } from "./mail/caught-message";
import { seedTraining } from "./training/seed-training";

export interface TestLogin {
  label: string;
  email: string;
  seedAccount?(runtime: Runtime): Promise<void>;
}

export const TEST_LOGINS: TestLogin[] = [
  {
    label: "Test Runner",
    email: "runner@roundway.test",
    seedAccount: seedTraining,
  },
  { label: "Test Watcher", email: "watcher@roundway.test" },
];

/** Signs in through the real code flow, reading the code from the mail catcher. */
export async function signInWithCaughtCode(
  runtime: Runtime,
  email: string,
): Promise<void> {
  await requestSignInCode(runtime, email);
  const { messages } = await runtime.publicApi.requestJson<{
    messages: CaughtMessage[];
  }>("GET", `/dev/mail?to=${encodeURIComponent(email)}`);
  await signInWithCode(
    runtime,
    email,
    messages.find(({ code }) => code)?.code ?? "",
  );
}

/** Signs in, and completes onboarding for a new account. */
export async function signInAsTestLogin(
  runtime: Runtime,
  { label, email, seedAccount }: TestLogin,
): Promise<void> {
  await signInWithCaughtCode(runtime, email);
  const { account } = runtime.session.store.getState();
  if (account && getUser(account).weightKg === null)
    await updateProfile(account, { displayName: label, weightKg: 70 });
  await seedAccount?.(runtime);
}
