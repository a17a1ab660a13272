import { generateEmail } from "../tests/support/api-client";
import {
  addVirtualAuthenticator,
  getButton,
  openApp,
  openSignedIn,
  openTab,
  pressDialogButton,
  readSignInCode,
  syncDevice,
} from "./support/app";
import { expect, test } from "./support/fixtures";

test("a new user signs in by code, completes onboarding and then signs in by passkey", async ({
  page,
  server,
}) => {
  await addVirtualAuthenticator(page);
  await openApp(page);
  const email = generateEmail();
  await page.getByLabel("E-mail address").fill("not an address");
  await getButton(page, "Send me a code").click();
  await expect(page.getByText("Enter an e-mail address")).toBeVisible();
  await page.getByLabel("E-mail address").fill(` ${email.toUpperCase()} `);
  await getButton(page, "Send me a code").click();
  await expect(page.getByText("Check your inbox")).toBeVisible();

  const code = await readSignInCode(server.url, email);
  await page.getByLabel("Code").fill(code === "000000" ? "111111" : "000000");
  await expect(page.getByText("That code isn't right")).toBeVisible();
  await page.getByLabel("Code").fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await page.getByLabel("Weight").fill("7");
  await getButton(page, "Continue").click();
  await expect(
    page.getByText("Enter a weight between 20 and 300 kg."),
  ).toBeVisible();
  await page.getByLabel("Weight").fill(" 70,5 ");
  await getButton(page, "Continue").click();
  await getButton(page, "Allow location").click();
  await expect(page.getByText("drains the battery")).toBeVisible();
  await getButton(page, "Allow in the background").click();
  await getButton(page, "Add a passkey").click();

  await openTab(page, "Settings");
  await expect(page.getByText("70.5 kg")).toBeVisible();
  await expect(page.getByText("Up to date")).toBeVisible();
  await getButton(page, "Sign out").click();
  await pressDialogButton(page, "Sign out");
  await getButton(page, "Sign in with a passkey").click();
  await openTab(page, "Settings");
  await expect(page.getByText(email)).toBeVisible();

  await getButton(page, "Passkeys").click();
  await getButton(page, /^Remove /).click();
  await pressDialogButton(page, "Remove");
  await expect(page.getByText("No passkeys yet")).toBeVisible();
});

test("the profile editor follows the units and asks before discarding input", async ({
  page,
}) => {
  const account = await openSignedIn(page);
  await openTab(page, "Settings");
  await page.getByRole("radio", { name: "Miles" }).click();
  await getButton(page, /154\.3 lb/).click();
  await page.getByLabel("Name").fill("Z");
  await getButton(page, "Save").click();
  await expect(page).toHaveURL("/settings");
  await syncDevice(page);
  expect((await account.get("/me")).body).toMatchObject({
    displayName: "Z",
    weightKg: 70,
  });

  await getButton(page, /154\.3 lb/).click();
  await page.getByLabel("Name").fill(`  <b>Vélo</b>  "Z" 🏃 `);
  await page.getByLabel("Weight").fill("165 LB");
  await getButton(page, "Back").click();
  await pressDialogButton(page, "Keep editing");
  await getButton(page, "Save").click();
  await expect(getButton(page, /165 lb/)).toBeVisible();
  await expect
    .poll(async () => (await account.get("/me")).body)
    .toMatchObject({
      displayName: `<b>Vélo</b> "Z" 🏃`,
      weightKg: 74.84,
      units: "mi",
    });
});

test("a second tab says that the app is open elsewhere until the first closes", async ({
  page,
  context,
}) => {
  await openSignedIn(page);
  await openTab(page, "Settings");
  await expect(page.getByText("Up to date")).toBeVisible();
  const secondPage = await context.newPage();
  await openApp(secondPage, "/settings");
  await expect(
    secondPage.getByRole("heading", { name: "Open in another tab" }),
  ).toBeVisible();
  await page.close();
  await getButton(secondPage, "Try again").click();
  await expect(getButton(secondPage, "Sign out")).toBeVisible();
});
