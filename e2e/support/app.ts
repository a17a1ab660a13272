import { expect, type Page } from "@playwright/test";
import type { ProfilePatch } from "@roundway/core/schemas/user";
import type { CaughtMessage } from "../../dev/mail/caught-message";
import {
  createApiClient,
  generateEmail,
  type TestAccount,
} from "../../tests/support/api-client";

export async function openApp(page: Page, url = "/") {
  await page.goto(url);
  await page.waitForFunction(() => window.roundwayDev);
}

export async function readSignInCode(
  origin: string,
  email: string,
): Promise<string> {
  const { body } = await createApiClient(origin).get(
    `/dev/mail?to=${encodeURIComponent(email)}`,
  );
  return body.messages.find(({ code }: CaughtMessage) => code).code;
}

/** Creates an account that has completed onboarding, and returns an API client with a session of its own. */
export async function createAccount(
  origin: string,
  profile: ProfilePatch = {},
  email = generateEmail(),
): Promise<TestAccount> {
  const anonymous = createApiClient(origin);
  await anonymous.post("/auth/code", { email });
  const { token } = (
    await anonymous.post("/auth/verify", {
      email,
      code: await readSignInCode(origin, email),
    })
  ).body;
  const client = createApiClient(origin, token);
  const { body: user } = await client.patch("/me", {
    weightKg: 70,
    ...profile,
  });
  return { ...client, token, user };
}

/** Opens the app on the Build tab with location allowed, signed in to `account` or to a new one. */
export async function openSignedIn(
  page: Page,
  options: { account?: TestAccount; profile?: ProfilePatch } = {},
) {
  await openApp(page);
  const account =
    options.account ??
    (await createAccount(new URL(page.url()).origin, options.profile));
  await page.evaluate((email) => {
    window.roundwayDev.gps.setAccessLevel("always");
    return window.roundwayDev.signIn(email);
  }, account.user.email);
  await expect(page.getByRole("tab", { name: "Build" })).toBeVisible();
  return account;
}

export function openTab(
  page: Page,
  name: "Build" | "Routes" | "History" | "Plan" | "Settings",
) {
  return page.getByRole("tab", { name }).click();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

/** Presses a button of the open sheet. */
export function pressDialogButton(page: Page, name: string | RegExp) {
  return page
    .getByRole("dialog")
    .getByRole("button", { name, exact: true })
    .click();
}

/** Runs a sync pass and expects it to leave nothing waiting. */
export async function syncDevice(page: Page) {
  const state = await page.evaluate(async () => {
    const { syncQueue } =
      window.roundwayDev.runtime.session.store.getState().account!;
    await syncQueue.syncNow();
    return syncQueue.store.getState();
  });
  expect(state).toMatchObject({ error: null, dirtyCount: 0 });
}

export async function addVirtualAuthenticator(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send("WebAuthn.enable");
  await session.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
