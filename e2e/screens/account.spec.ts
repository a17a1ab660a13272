import { generateEmail } from "../../tests/support/api-client";
import {
  addVirtualAuthenticator,
  getButton,
  openApp,
  openTab,
  pressDialogButton,
  readSignInCode,
} from "../support/app";
import { expect, test } from "../support/screen-capture";

test("sign-in, onboarding and settings screens", async ({
  page,
  context,
  server,
  captureScreen,
}) => {
  const captureAt = async (text: string, name: string) => {
    await expect(page.getByText(text).last()).toBeVisible();
    await captureScreen(name);
  };
  await addVirtualAuthenticator(page);
  await openApp(page);
  await captureAt("Send me a code", "sign-in");
  const email = `runner-${generateEmail().slice(-18)}`;
  await page.getByLabel("E-mail address").fill(email);
  await getButton(page, "Send me a code").click();
  await page.getByLabel("Code").fill("12345");
  await getButton(page, "Sign in").click();
  await captureAt("Enter the 6 digits", "sign-in-code");
  await page.getByLabel("Code").fill(await readSignInCode(server.url, email));

  await page.getByLabel("Weight").fill("70");
  await captureScreen("onboarding-profile");
  await getButton(page, "Continue").click();
  await captureAt("Allow location", "onboarding-location");
  await getButton(page, "Allow location").click();
  await captureAt("drains the battery", "onboarding-background");
  await getButton(page, "Allow in the background").click();
  await captureAt("Add a passkey", "onboarding-passkey");
  await getButton(page, "Not now").click();

  await openTab(page, "Settings");
  await captureAt("Up to date", "settings");
  await getButton(page, "Delete account").click();
  await captureAt("Delete everything", "settings-delete-account");
  await pressDialogButton(page, "Cancel");
  await getButton(page, "Credits").click();
  await captureAt("Open elevation models", "credits");
  await getButton(page, "Back").click();

  await context.setOffline(true);
  await getButton(page, /Add your name/).click();
  await page.getByLabel("Name").fill("Test Runner");
  await captureScreen("profile");
  await getButton(page, "Save").click();
  await getButton(page, /1 change waiting/).click();
  await captureAt("Can't reach Roundway", "sync-offline");
  await context.setOffline(false);
  await captureAt("Nothing waiting", "sync");
  await getButton(page, "Back").click();

  await getButton(page, "Passkeys").click();
  await captureAt("No passkeys yet", "passkeys-empty");
  await getButton(page, "Add a passkey").click();
  await expect(getButton(page, /^Remove /)).toBeVisible();
  await expect(page.getByText("Passkey added.")).toBeHidden();
  await captureScreen("passkeys");
  await openApp(page, "/no-such-screen");
  await captureAt("Nothing here", "not-found");
});
