import { expect, onTestFinished } from "vitest";
import type { PublisherState } from "@/lib/live/publisher";
import { createLiveWatcher, type WatchState } from "@/lib/live/watcher";
import { createAccount } from "../support/api-client";
import {
  createMemoryKeyValueStore,
  createTestServices,
} from "../support/test-device";
import type { TestServer } from "../support/test-server";
import { WorkoutDevice } from "../workout/workout-device";
import { POLL_OPTIONS } from "./scenario";

/** Runs the app's publisher and watcher against real servers, until the watcher has the first position. */
export async function startSharedRun(
  server: TestServer,
  athleteUrl = server.url,
  watcherUrl = server.url,
) {
  const athlete = await createAccount(server);
  const friend = await createAccount(server);
  const { body: user } = await athlete.patch("/me", { weightKg: 70 });
  const reconnectListeners = new Set<() => void>();
  const device = await WorkoutDevice.openDevice({
    apiUrl: athleteUrl,
    subscribeToReconnect(listener) {
      reconnectListeners.add(listener);
      return () => reconnectListeners.delete(listener);
    },
  });
  // Discards the device's initial account, which the server does not know.
  await device.account.closeAccount();
  device.services.keyValueStore = createMemoryKeyValueStore();
  device.startProcess();
  Object.assign(device.signInReply, { token: athlete.token, user });
  await device.signIn();
  onTestFinished(() => device.account?.closeAccount());

  await device.startRun();
  const { live } = device.account;
  await live.publisher.startSharing();
  const session = live.publisher.store.getState().session!;
  await live.inviteWatcher(session.id, {
    name: "Friend",
    email: friend.user.email,
  });

  const watcher = createLiveWatcher(
    await createTestServices({ apiUrl: watcherUrl }),
    { getToken: async () => friend.token, reportInvalidToken: () => {} },
    session.channelId,
  );
  onTestFinished(watcher.openConnection());
  const pollWatcher = (select: (state: WatchState) => unknown) =>
    expect.poll(() => select(watcher.store.getState()), POLL_OPTIONS);
  await pollWatcher(({ trail }) => trail).toHaveLength(1);
  return {
    athlete,
    friend,
    device,
    session,
    watcher,
    reconnectListeners,
    pollWatcher,
    pollPublisher: (select: (state: PublisherState) => unknown) =>
      expect.poll(
        () => select(device.account.live.publisher.store.getState()),
        POLL_OPTIONS,
      ),
  };
}
