import dotenv from "dotenv";
import { z } from "zod";
import { StartupError } from "./startup-error";

const DEFAULT_REGIONS_DIRECTORY = "data/regions";
const MIN_AUTH_SECRET_LENGTH = 32;

const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/);

/** Each description completes the sentence "Set X to …". */
const variableSchemas = {
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/ })
    .regex(/^\w+:\/\/[^/]*\/[^/?]/)
    .describe(
      "a URL with a database name, such as postgres://user:password@localhost:5432/roundway",
    ),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./ })
    .describe("a URL such as smtps://user:password@smtp.example.com:465"),
  MAIL_FROM: z.string().includes("@").describe("the sender's e-mail address"),
  AUTH_SECRET: z
    .string()
    .min(MIN_AUTH_SECRET_LENGTH)
    .describe(
      `at least ${MIN_AUTH_SECRET_LENGTH} random characters (openssl rand -hex 32)`,
    ),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform((text) => new URL(text))
    .refine((url) => url.pathname === "/")
    .transform((url) => url.origin)
    .describe("an origin without a path, such as https://roundway.example.com"),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce
    .number()
    .int()
    .min(0)
    .max(65535)
    .default(3000)
    .describe("an integer in [0, 65535]"),
  REGIONS_DIRECTORY: z.string().default(DEFAULT_REGIONS_DIRECTORY),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(["info", "warn", "error", "silent"]))
    .default("info")
    .describe("info, warn, error or silent"),
  TRUSTED_PROXY_COUNT: z.coerce
    .number()
    .int()
    .nonnegative()
    .default(0)
    .describe("the number of reverse proxies in front of the server"),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z\d]{10}\.[\w.-]+$/)
    .optional()
    .describe("the team ID and the bundle identifier, joined by a dot"),
  ANDROID_PACKAGE_NAME: z
    .string()
    .regex(/^\w+(\.\w+)+$/)
    .optional()
    .describe("the Android application ID"),
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .transform((text) => text.split(","))
    .pipe(z.array(fingerprintSchema))
    .default([])
    .describe("comma-separated SHA-256 fingerprints such as 14:6D:…:E5"),
};

const settingsSchema = z
  .object(variableSchemas)
  .refine(
    (variables) =>
      !variables.ANDROID_PACKAGE_NAME ||
      variables.ANDROID_CERTIFICATE_FINGERPRINTS.length > 0,
    { path: ["ANDROID_CERTIFICATE_FINGERPRINTS"] },
  )
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    authSecret: variables.AUTH_SECRET,
    /** An origin, without a trailing slash. */
    publicUrl: variables.PUBLIC_URL,
    host: variables.HOST,
    port: variables.PORT,
    regionsDirectory: variables.REGIONS_DIRECTORY,
    logLevel: variables.LOG_LEVEL,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    iosAppId: variables.IOS_APP_ID,
    androidPackageName: variables.ANDROID_PACKAGE_NAME,
    androidCertificateFingerprints: variables.ANDROID_CERTIFICATE_FINGERPRINTS,
  }));
export type Settings = z.infer<typeof settingsSchema>;

/** Adds the variables of `./.env`, if that file exists, to those not yet set in `process.env`. */
export function loadEnvironmentFile(): void {
  dotenv.config();
}

/** Reads `REGIONS_DIRECTORY` for a command that needs no other setting. */
export function getRegionsDirectory(): string {
  return process.env.REGIONS_DIRECTORY?.trim() || DEFAULT_REGIONS_DIRECTORY;
}

/** Validates `environment`, in which a blank value counts as unset. The error never quotes a value. */
export function parseSettings(
  environment: Record<string, string | undefined>,
): Settings {
  const variables = Object.fromEntries(
    Object.keys(variableSchemas).map((name) => [
      name,
      environment[name]?.trim() || undefined,
    ]),
  );
  const result = settingsSchema.safeParse(variables);
  if (result.success) return result.data;

  const invalidNames = new Set(result.error.issues.map(({ path }) => path[0]));
  const fixes = Object.entries(variableSchemas)
    .filter(([name]) => invalidNames.has(name))
    .map(([name, schema]) => `set ${name} to ${schema.description}`);
  throw new StartupError(
    `Missing or invalid settings (see .env.example): ${fixes.join("; ")}.`,
  );
}
