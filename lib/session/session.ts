import type { SignInReply } from "@roundway/core/schemas/auth";
import { createStore, type StoreApi } from "zustand/vanilla";
import {
  createAccountData,
  eraseAccountData,
  type AccountData,
} from "@/lib/account/account-data";
import { openAccount, type Account } from "@/lib/account/open-account";
import { ConnectionError } from "@/lib/api/errors";
import type { Services } from "@/lib/platform/services";
import type { Database } from "@/lib/storage/database";
import { createTaskQueue, memoizeTask } from "@/lib/storage/task-queue";
import { SignOutQueue } from "./sign-out-queue";

/** In `expired`, the server has refused the token: the user is signed out, and the account's data and recording remain. */
export type SessionState =
  | { status: "restoring" | "signedOut"; account: null }
  | { status: "signedIn" | "expired"; account: Account };

interface SignOutResult {
  /** False while the server still accepts the token and shows its live session. */
  isDelivered: boolean;
}

const USER_ID_KEY = "session/user-id";

/** Tracks who is signed in on this device, and opens and closes that account. */
export class Session {
  readonly store: StoreApi<SessionState> = createStore<SessionState>(() => ({
    status: "restoring",
    account: null,
  }));
  private readonly tokensByUserId = new Map<string, string>();
  private readonly enqueueTask = createTaskQueue();
  private readonly signOutQueue: SignOutQueue;

  constructor(
    private readonly services: Services,
    private readonly database: Database,
  ) {
    this.signOutQueue = new SignOutQueue(services);
  }

  /** Opens the last account from local data alone. */
  readonly ensureRestored: () => Promise<void> = memoizeTask(async () => {
    void this.signOutQueue.deliverSignOuts();
    const userId = await this.services.keyValueStore.getItem(USER_ID_KEY);
    const data = userId ? this.createData(userId) : null;
    await data?.profile.ensureLoaded();
    if (!data?.profile.getRecord(data.userId))
      return this.store.setState({ status: "signedOut", account: null });

    const account = await openAccount(this.services, data);
    // An unreadable token store is temporary, so only an absent token signs out.
    const isTokenAbsent = await this.readToken(data.userId).then(
      (token) => token === null,
      () => false,
    );
    if (isTokenAbsent) this.store.setState({ status: "expired", account });
    else this.activateAccount(account);
  });

  signIn({ token, user }: SignInReply): Promise<void> {
    return this.enqueueTask(async () => {
      await this.ensureRestored();
      // The server has just replied, so it is reachable.
      void this.signOutQueue.deliverSignOuts();
      let { account } = this.store.getState();
      if (account && account.userId !== user.id) {
        await this.removeAccount(account, "keepUnsynced");
        account = null;
      }
      const data = account ?? this.createData(user.id);
      await data.profile.applyChangePage({
        items: [user],
        deletedIds: [],
        revision: 0,
      });
      await this.signOutQueue.registerSignIn(user.id, token);
      await this.services.tokenStore.writeToken(user.id, token);
      await this.services.keyValueStore.setItem(USER_ID_KEY, user.id);
      this.tokensByUserId.set(user.id, token);
      this.activateAccount(account ?? (await openAccount(this.services, data)));
    });
  }

  /** Erases the account from the device, unless it holds data that the server lacks. */
  signOut(account: Account): Promise<SignOutResult> {
    return this.enqueueTask(() => this.removeAccount(account, "keepUnsynced"));
  }

  /** Deletes the account on the server and then on the device. */
  deleteAccount(account: Account): Promise<void> {
    return this.enqueueTask(async () => {
      await account.api.requestJson("DELETE", "/me");
      await this.discardToken(account.userId);
      await this.removeAccount(account, "eraseAll");
    });
  }

  private activateAccount(account: Account): void {
    account.syncQueue.startSyncing();
    this.store.setState({ status: "signedIn", account });
  }

  private async removeAccount(
    account: Account,
    mode: "keepUnsynced" | "eraseAll",
  ): Promise<SignOutResult> {
    await this.signOutQueue.queueSignOut(account.userId);
    await this.services.keyValueStore.removeItem(USER_ID_KEY);
    this.store.setState({ status: "signedOut", account: null });
    // The app can be closed at any moment, so the device does not wait for the server.
    const delivery = this.signOutQueue.deliverSignOuts();
    await account.closeAccount();
    await this.discardToken(account.userId);
    await this.services.sharing.deleteSharedFiles().catch(console.warn);
    const shouldKeepData =
      mode === "keepUnsynced" &&
      (await account.hasLocalOnlyData().catch(() => true));
    if (!shouldKeepData) await eraseAccountData(account);
    return { isDelivered: await delivery };
  }

  private async expireToken(userId: string, token: string): Promise<void> {
    const { account } = this.store.getState();
    if (account?.userId !== userId || this.tokensByUserId.get(userId) !== token)
      return;
    this.store.setState({ status: "expired", account });
    void account.syncQueue.stopSyncing();
    await this.discardToken(userId);
  }

  private async discardToken(userId: string): Promise<void> {
    await this.services.tokenStore.deleteToken(userId);
    this.tokensByUserId.delete(userId);
  }

  private async readToken(userId: string): Promise<string | null> {
    const token =
      this.tokensByUserId.get(userId) ??
      (await this.services.tokenStore.readToken(userId));
    if (token && !this.tokensByUserId.has(userId))
      this.tokensByUserId.set(userId, token);
    return token;
  }

  private createData(userId: string): AccountData {
    return createAccountData(this.services, this.database, userId, {
      getToken: async () => {
        const token = await this.readToken(userId).catch(() => null);
        if (!token)
          throw new ConnectionError(
            `No token is readable for userId=${userId}`,
          );
        return token;
      },
      reportInvalidToken: (token) =>
        void this.enqueueTask(() => this.expireToken(userId, token)).catch(
          console.warn,
        ),
    });
  }
}
