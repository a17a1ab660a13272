import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createServer, type AddressInfo } from "node:net";
import { createLogger } from "@roundway/server/logger";
import { migrateDatabase } from "@roundway/server/migrate";
import { loadEnvironmentFile, parseSettings } from "@roundway/server/settings";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { createDatabaseIfMissing, dropDatabase } from "../../dev/database";
import { createApiClient, signIn } from "../support/api-client";
import { startDatabaseProxy } from "../support/tcp-proxy";
import { generateDatabaseUrl, startTestServer } from "../support/test-server";

const logger = createLogger("silent");

describe("settings", () => {
  const environment = {
    DATABASE_URL: "postgres://roundway:secret@localhost/roundway",
    SMTP_URL: "smtp://localhost:2525",
    MAIL_FROM: "Roundway <hello@roundway.test>",
    AUTH_SECRET: "s".repeat(32),
    PUBLIC_URL: " https://Roundway.test/ ",
  };

  it("reads a .env file with a byte order mark and a line of spaces, below the environment", () => {
    const directory = mkdtempSync(path.join(tmpdir(), "roundway-settings-"));
    writeFileSync(
      path.join(directory, ".env"),
      "\uFEFFPORT=1\r\n  \r\nTRUSTED_PROXY_COUNT=2\r\nHOST=file\r\n",
    );
    vi.spyOn(process, "cwd").mockReturnValueOnce(directory);
    vi.stubEnv("PORT", undefined)
      .stubEnv("TRUSTED_PROXY_COUNT", undefined)
      .stubEnv("HOST", "environment");
    onTestFinished(() => {
      vi.unstubAllEnvs();
      rmSync(directory, { recursive: true });
    });
    loadEnvironmentFile();
    expect(process.env.PORT).toBe("1");
    expect(process.env.TRUSTED_PROXY_COUNT).toBe("2");
    expect(process.env.HOST).toBe("environment");
  });

  it("normalises values and applies defaults", () => {
    expect(parseSettings({ ...environment, PORT: " " })).toMatchObject({
      publicUrl: "https://roundway.test",
      host: "127.0.0.1",
      port: 3000,
      regionsDirectory: "data/regions",
      trustedProxyCount: 0,
    });
  });

  it("names all missing settings in one line", () => {
    expect(() => parseSettings({})).toThrow(
      new RegExp(`^.*${Object.keys(environment).join(".*")}.*$`),
    );
  });

  it.each([
    ["DATABASE_URL", "mysql://root:hunter2@localhost/roundway"],
    ["SMTP_URL", "mail.roundway.test:25"],
    ["AUTH_SECRET", "hunter2"],
    ["PUBLIC_URL", "roundway.test"],
    ["PUBLIC_URL", "https://roundway.test/app"],
    ["PORT", "eighty"],
    ["ANDROID_CERTIFICATE_FINGERPRINTS", "AB:CD"],
  ])("rejects %s=%s without quoting it", (name, value) => {
    const parseEnvironment = () =>
      parseSettings({ ...environment, [name]: value });
    expect(parseEnvironment).toThrow(`set ${name} to `);
    expect(parseEnvironment).not.toThrow(value);
  });
});

describe("PostgreSQL set-up errors", () => {
  /** Starts a server that answers every connection with an ErrorResponse of `sqlState`. */
  async function startRejectingServer(sqlState: string) {
    const packet = Buffer.from(`E....SFATAL\0C${sqlState}\0Mrejected\0\0`);
    packet.writeUInt32BE(packet.length - 1, 1);
    const server = createServer((socket) =>
      socket.once("data", () => socket.end(packet)),
    );
    onTestFinished(() => void server.close());
    await once(server.listen(0, "127.0.0.1"), "listening");
    return `postgres://operator:hunter2@127.0.0.1:${(server.address() as AddressInfo).port}/roundway`;
  }

  it.each([
    ["28000", /^PostgreSQL refused .* \(createuser --createdb operator\).*$/],
    [
      "28P01",
      /^The password for PostgreSQL role "operator" .* DATABASE_URL .*$/,
    ],
    [
      "42501",
      /^.* lacks a privilege.* ALTER DATABASE "roundway" OWNER TO "operator".*$/,
    ],
  ])("names the cause and fix of SQLSTATE %s", async (sqlState, expected) => {
    const databaseUrl = await startRejectingServer(sqlState);
    await expect(migrateDatabase(databaseUrl, logger)).rejects.toThrow(
      expected,
    );
  });

  it("names a missing database", async () => {
    await expect(
      migrateDatabase(generateDatabaseUrl(), logger),
    ).rejects.toThrow(
      /^PostgreSQL has no database "roundway_test_\w+"\. Create it .*$/,
    );
  });

  it("names an unreachable server", async () => {
    const proxy = await startDatabaseProxy(generateDatabaseUrl());
    onTestFinished(proxy.close);
    proxy.setAvailable(false);
    await expect(migrateDatabase(proxy.databaseUrl, logger)).rejects.toThrow(
      `Cannot reach PostgreSQL at 127.0.0.1:${proxy.port}`,
    );
  });
});

it("starts instances at once on an empty database, and they share sessions but no port", async () => {
  const databaseUrl = generateDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  onTestFinished(() => dropDatabase(databaseUrl));
  const servers = await Promise.all(
    [1, 2, 3].map(() => startTestServer({ databaseUrl })),
  );
  for (const server of servers) onTestFinished(server.close);

  const { token, user } = await signIn(servers[0]);
  const reply = await createApiClient(servers[1].url, token).get("/me");
  expect(reply.body).toEqual(user);
  const { port } = servers[0];
  await expect(startTestServer({ databaseUrl, port })).rejects.toThrow(
    `Cannot listen on 127.0.0.1:${port} (EADDRINUSE)`,
  );
});
