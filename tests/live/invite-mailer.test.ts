import { createInviteMailer } from "@roundway/server/live/invite-mailer";
import { expect, it, vi } from "vitest";

vi.mock("node:timers/promises", () => ({ setTimeout: async () => {} }));

const ATHLETE = { id: "", displayName: "Pacer", email: "pacer@roundway.test" };

it.each([
  [0, 1],
  [2, 3],
  [Infinity, 4],
])(
  "after %d mail failures, makes %d attempts",
  async (failureCount, expectedAttemptCount) => {
    let attemptCount = 0;
    const inviteMailer = createInviteMailer({
      settings: { publicUrl: "https://roundway.test" },
      mailer: {
        async sendMail() {
          if (attemptCount++ < failureCount) throw new Error("mail_failed");
        },
      },
    });
    inviteMailer.queueMail(ATHLETE, "friend@roundway.test", "channel");
    await inviteMailer.close();
    expect(attemptCount).toBe(expectedAttemptCount);
  },
);
