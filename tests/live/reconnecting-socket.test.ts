import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { ReconnectingSocket } from "@/lib/live/reconnecting-socket";

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

async function openClient() {
  const sockets: any[] = [];
  const client = new ReconnectingSocket(
    {
      apiUrl: "https://roundway.test",
      openSocket(url) {
        sockets.push({
          url,
          openedAtMs: Date.now(),
          send: vi.fn(),
          close: vi.fn(),
        });
        return sockets.at(-1);
      },
      subscribeToForeground: () => () => {},
      subscribeToReconnect: () => () => {},
    },
    { getToken: async () => "secret", reportInvalidToken: () => {} },
    "/inbox",
    { onFrame: () => {} },
  );
  await vi.advanceTimersByTimeAsync(0);
  return { client, sockets };
}

it("sends the token in the first frame and not in the URL", async () => {
  const [socket] = (await openClient()).sockets;
  socket.onopen();
  expect(socket.url).toBe("wss://roundway.test/inbox");
  expect(socket.send.mock.calls).toEqual([
    ['{"type":"auth","token":"secret"}'],
  ]);
});

it("doubles the delay between attempts up to 15 s, until it is closed", async () => {
  const { client, sockets } = await openClient();
  for (const expectedMaxMs of [500, 1000, 2000, 4000, 8000, 15_000, 15_000]) {
    sockets.at(-1).onclose({ code: 1006 });
    await vi.advanceTimersToNextTimerAsync();
    const delayMs = sockets.at(-1).openedAtMs - sockets.at(-2).openedAtMs;
    expect(delayMs).toBeGreaterThanOrEqual(expectedMaxMs / 2);
    expect(delayMs).toBeLessThanOrEqual(expectedMaxMs);
  }
  client.close();
  expect(vi.getTimerCount()).toBe(0);
});

it("replaces a silent connection while timers are suspended", async () => {
  const { client, sockets } = await openClient();
  sockets[0].onmessage({ data: '{"type":"snapshot","invites":[]}' });
  for (let second = 1; second <= 32; second++) {
    vi.setSystemTime(1000 * second);
    client.checkTimeout();
    await new Promise((resolve) => process.nextTick(resolve));
  }
  expect(sockets[0].send).toHaveBeenLastCalledWith('{"type":"ping"}');
  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});
