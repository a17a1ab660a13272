import { execFile } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { promisify } from "node:util";
import { beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { LOGO } from "@/constants/logo";
import { dependencies } from "@/package.json";

const SETTINGS = {
  PUBLIC_URL: "https://roundway.example.com",
  IOS_APP_ID: "ABCDE12345.com.example.roundway",
  ANDROID_PACKAGE_NAME: "com.example.loops",
  EAS_BUILD: "true",
  EAS_BUILD_PROFILE: "production",
  EXPO_NO_DOTENV: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1",
};

/** Runs the config plugins as `expo prebuild` does, without writing the native projects. */
async function introspectConfig() {
  const { stdout } = await promisify(execFile)(
    "npx",
    ["expo", "config", "--type", "introspect", "--json"],
    { env: { ...process.env, ...SETTINGS } },
  );
  const { _internal: results, ...config } = JSON.parse(stdout);
  return { config, ...results.modResults, modules: results.autolinkedModules };
}

function listLibraryPermissions(packageName: string) {
  const manifestPath = `node_modules/${packageName}/android/src/main/AndroidManifest.xml`;
  if (!existsSync(manifestPath)) return [];
  const declarations = readFileSync(manifestPath, "utf8").matchAll(
    /<uses-permission[^>]*android:name="([^"]+)"/g,
  );
  return [...declarations].map(([, name]) => name);
}

let project: Awaited<ReturnType<typeof introspectConfig>>;
beforeAll(async () => {
  project = await introspectConfig();
});

test("uses the logo's background as its primary colour", () => {
  expect(project.config.primaryColor).toBe(LOGO.backgroundColor);
});

test("takes its identifiers from the server's settings", () => {
  expect(project.config).toMatchObject({
    ios: {
      appleTeamId: "ABCDE12345",
      bundleIdentifier: "com.example.roundway",
    },
    android: { package: "com.example.loops" },
    extra: { apiUrl: "https://roundway.example.com" },
  });
});

test.each([
  ["PUBLIC_URL", ""],
  ["PUBLIC_URL", "http://roundway.example.com"],
  ["IOS_APP_ID", "com.example.roundway"],
])("refuses a release build with %s=%j", async (name, value) => {
  onTestFinished(() => void vi.unstubAllEnvs());
  for (const entry of Object.entries({ ...SETTINGS, [name]: value }))
    vi.stubEnv(...entry);
  vi.resetModules();
  await expect(import("@/app.config")).rejects.toThrow(`${name} must be`);
});

describe("Android", () => {
  test("declares exactly the permissions that it uses, including its libraries'", () => {
    const permissions = new Set(
      [...Object.keys(dependencies), ...project.modules].flatMap(
        listLibraryPermissions,
      ),
    );
    for (const { $: attributes } of project.android.manifest.manifest[
      "uses-permission"
    ]) {
      if (attributes["tools:node"] === "remove")
        permissions.delete(attributes["android:name"]);
      else permissions.add(attributes["android:name"]);
    }
    expect(
      [...permissions]
        .map((name) => name.replace("android.permission.", ""))
        .sort(),
    ).toEqual([
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "POST_NOTIFICATIONS",
      "READ_CONTACTS",
      "RECEIVE_BOOT_COMPLETED",
      "RECORD_AUDIO",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
      "health.READ_DISTANCE",
      "health.READ_ELEVATION_GAINED",
      "health.READ_EXERCISE",
      "health.READ_EXERCISE_ROUTES",
      "health.READ_HEALTH_DATA_HISTORY",
      "health.READ_HEART_RATE",
    ]);
  });

  test("opens live-share links and Health Connect's permission rationale", () => {
    const [application] = project.android.manifest.manifest.application;
    const createAction = (name: string) => [{ $: { "android:name": name } }];
    expect(application.activity[0]["intent-filter"]).toEqual(
      expect.arrayContaining([
        expect.objectContaining({
          $: expect.objectContaining({ "android:autoVerify": "true" }),
          data: [
            {
              $: {
                "android:scheme": "https",
                "android:host": "roundway.example.com",
                "android:pathPrefix": "/watch/",
              },
            },
          ],
        }),
        {
          action: createAction(
            "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE",
          ),
        },
      ]),
    );
    expect(application["activity-alias"][0]["intent-filter"]).toMatchObject([
      { action: createAction("android.intent.action.VIEW_PERMISSION_USAGE") },
    ]);
    expect(application.$["android:allowBackup"]).toBe("false");
  });

  test("builds for Health Connect's API level, with room for routes and without minification", () => {
    const properties = Object.fromEntries(
      project.android.gradleProperties.map(({ key, value }: any) => [
        key,
        value,
      ]),
    );
    expect(properties).toMatchObject({
      "android.minSdkVersion": "26",
      AsyncStorage_db_size_in_MB: "200",
    });
    // expo-task-manager loads its classes by name, which R8 can rename.
    expect(properties["android.enableMinifyInReleaseBuilds"]).not.toBe("true");
  });
});

describe("iOS", () => {
  test("explains each permission in its own words", () => {
    const keys = Object.keys(project.ios.infoPlist)
      // expo-dev-client removes this key from release builds.
      .filter(
        (key) =>
          key.endsWith("UsageDescription") && !key.startsWith("NSLocalNetwork"),
      )
      .sort();
    expect(
      keys.map((key) => key.replace(/^NS|UsageDescription$/g, "")),
    ).toEqual([
      "Contacts",
      "HealthShare",
      "HealthUpdate",
      "LocationAlwaysAndWhenInUse",
      "LocationAlways",
      "LocationWhenInUse",
      "Microphone",
      "Motion",
      "SpeechRecognition",
    ]);
    for (const key of keys)
      expect(project.ios.infoPlist[key]).toMatch(/^Roundway /);
  });

  test("runs in the background only for speech and location", () => {
    expect(project.ios.infoPlist.UIBackgroundModes).toEqual([
      "audio",
      "location",
    ]);
  });

  test("is entitled only to HealthKit and the server's domain", () => {
    expect(project.ios.entitlements).toEqual({
      "com.apple.developer.associated-domains": [
        "webcredentials:roundway.example.com",
        "applinks:roundway.example.com",
      ],
      "com.apple.developer.healthkit": true,
    });
  });
});
