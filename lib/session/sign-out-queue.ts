import { getSignInId } from "@roundway/core/schemas/auth";
import { createApiClient, type ApiClient } from "@/lib/api/api-client";
import type { Services } from "@/lib/platform/services";
import type { KeyValueStore } from "@/lib/platform/storage";
import { createScopedStore } from "@/lib/storage/scoped-store";

export const RETRY_DELAY_MS = 15_000;
/** Shorter than the user ID that it replaces, so that it fits into a full store. */
const SIGNED_OUT = "signed-out";

/**
 * Keeps each sign-out until the server confirms it, independently of any account. A queued sign-out
 * holds only the sign-in's ID, which can revoke the token but cannot authenticate.
 */
export class SignOutQueue {
  private readonly api: ApiClient;
  /** Maps the ID of each sign-in on this device to its user ID, or to `SIGNED_OUT`. */
  private readonly signIns: KeyValueStore;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(services: Services) {
    this.api = createApiClient(services.apiUrl);
    this.signIns = createScopedStore(
      services.keyValueStore,
      "session/sign-ins",
    );
    const requestDelivery = (): void => void this.deliverSignOuts();
    services.subscribeToForeground(requestDelivery);
    services.subscribeToReconnect(requestDelivery);
  }

  /** The ID is stored at sign-in, because the token store can be unreadable at sign-out. */
  registerSignIn(userId: string, token: string): Promise<void> {
    return this.signIns.setItem(getSignInId(token), userId);
  }

  async queueSignOut(userId: string): Promise<void> {
    for (const signInId of await this.findSignInIds(userId))
      await this.signIns.setItem(signInId, SIGNED_OUT);
  }

  /** Never rejects. After a failure, it schedules a retry and resolves to false. */
  async deliverSignOuts(): Promise<boolean> {
    try {
      const signInIds = await this.findSignInIds(SIGNED_OUT);
      await Promise.all(signInIds.map((id) => this.revokeSignIn(id)));
      return true;
    } catch {
      clearTimeout(this.retryTimer);
      this.retryTimer = setTimeout(
        () => void this.deliverSignOuts(),
        RETRY_DELAY_MS,
      );
      return false;
    }
  }

  private async revokeSignIn(signInId: string): Promise<void> {
    await this.api.requestJson("POST", "/auth/revoke", { body: { signInId } });
    await this.signIns.removeItem(signInId);
  }

  private async findSignInIds(value: string): Promise<string[]> {
    const ids = await this.signIns.getAllKeys();
    const values = await Promise.all(ids.map((id) => this.signIns.getItem(id)));
    return ids.filter((_, index) => values[index] === value);
  }
}
