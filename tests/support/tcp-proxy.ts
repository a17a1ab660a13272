import { once } from "node:events";
import {
  connect,
  createServer,
  type AddressInfo,
  type NetConnectOpts,
  type Socket,
} from "node:net";
import { pipeline } from "node:stream";
import pg from "pg";

/** Forwards a free loopback port to `target`, and can simulate an outage of that target. */
export async function startTcpProxy(target: NetConnectOpts) {
  const sockets = new Set<Socket>();
  let isAvailable = true;
  const server = createServer({ noDelay: true }, (socket) => {
    if (!isAvailable) return void socket.destroy();
    sockets.add(socket);
    const upstream = connect(target).setNoDelay();
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  function setAvailable(value: boolean) {
    isAvailable = value;
    if (!isAvailable) for (const socket of sockets) socket.destroy();
  }

  return {
    port: (server.address() as AddressInfo).port,
    setAvailable,
    close() {
      setAvailable(false);
      server.close();
    },
  };
}

/** Also returns the `databaseUrl` that leads through the proxy. */
export async function startDatabaseProxy(databaseUrl: string) {
  const {
    host,
    port,
    user = "",
    password,
    database,
  } = new pg.Client(databaseUrl);
  const proxy = await startTcpProxy(
    host.startsWith("/")
      ? { path: `${host}/.s.PGSQL.${port}` }
      : { host, port },
  );
  const credentials = [user, password ?? ""].map(encodeURIComponent).join(":");
  return {
    ...proxy,
    databaseUrl: `postgres://${credentials}@127.0.0.1:${proxy.port}/${database}`,
  };
}
