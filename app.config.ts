import type { ExpoConfig } from "expo/config";

const BRAND_COLOR = "#06382A";
const DEFAULT_APP_IDENTIFIER = "app.roundway.mobile";

// PUBLIC_URL, IOS_APP_ID and ANDROID_PACKAGE_NAME are the server's settings; see .env.example.
const serverUrl = new URL(process.env.PUBLIC_URL || "http://localhost:3000");
// Both platforms block plain HTTP in a release build.
if (
  process.env.EAS_BUILD &&
  process.env.EAS_BUILD_PROFILE !== "development" &&
  serverUrl.protocol !== "https:"
) {
  throw new Error(
    `PUBLIC_URL must be the server's HTTPS origin, got "${process.env.PUBLIC_URL ?? ""}"`,
  );
}

const iosAppId = process.env.IOS_APP_ID;
const [, appleTeamId, bundleIdentifier = DEFAULT_APP_IDENTIFIER] =
  iosAppId?.match(/^([A-Z\d]{10})\.(.+)$/) ?? [];
if (iosAppId && !appleTeamId) {
  throw new Error(
    `IOS_APP_ID must be the team ID and the bundle identifier, joined by a dot, got "${iosAppId}"`,
  );
}

const LOCATION_PURPOSE =
  "Roundway starts each loop where you stand, guides you along it and records your workout.";
const BACKGROUND_LOCATION_PURPOSE =
  "Roundway keeps guiding and recording during a workout while the screen is off. This uses more battery.";
const MICROPHONE_PURPOSE =
  "Roundway listens for a command such as “pause” when you tap the microphone.";

const config: ExpoConfig = {
  name: "Roundway",
  slug: "roundway",
  version: "1.0.0",
  scheme: "roundway",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  primaryColor: BRAND_COLOR,
  ios: {
    appleTeamId,
    bundleIdentifier,
    // Passkeys, and live-share links that open the app.
    associatedDomains: [
      `webcredentials:${serverUrl.hostname}`,
      `applinks:${serverUrl.hostname}`,
    ],
    // Speaks prompts while the screen is locked.
    infoPlist: { UIBackgroundModes: ["audio"] },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: process.env.ANDROID_PACKAGE_NAME || DEFAULT_APP_IDENTIFIER,
    // Tracks stay out of cloud backups; the account restores them.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    permissions: [
      // expo-task-manager delivers background fixes in persisted jobs, which Android refuses without this.
      "android.permission.RECEIVE_BOOT_COMPLETED",
      // Shows the notification of a workout that is being recorded.
      "android.permission.POST_NOTIFICATIONS",
      // Reminders at the planned minute.
      "android.permission.SCHEDULE_EXACT_ALARM",
      // Health import: workouts, their totals and tracks, beyond the last 30 days.
      "android.permission.health.READ_EXERCISE",
      "android.permission.health.READ_DISTANCE",
      "android.permission.health.READ_ELEVATION_GAINED",
      "android.permission.health.READ_EXERCISE_ROUTES",
      "android.permission.health.READ_HEALTH_DATA_HISTORY",
      // The watch's heart rate.
      "android.permission.health.READ_HEART_RATE",
    ],
    // Libraries and Expo's template declare these, and the app uses none of them.
    blockedPermissions: [
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_CONTACTS",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
    intentFilters: [
      {
        action: "VIEW",
        autoVerify: true,
        category: ["BROWSABLE", "DEFAULT"],
        data: [
          { scheme: "https", host: serverUrl.hostname, pathPrefix: "/watch/" },
        ],
      },
    ],
  },
  web: {
    output: "single",
    favicon: "./assets/images/favicon.png",
    themeColor: BRAND_COLOR,
  },
  plugins: [
    // The first plugin's changes apply last.
    "./plugins/without-unused-ios-capabilities.cjs",
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/images/adaptive-icon.png",
        imageWidth: 220,
        backgroundColor: BRAND_COLOR,
      },
    ],
    [
      "expo-secure-store",
      { faceIDPermission: false, configureAndroidBackup: false },
    ],
    "expo-sqlite",
    [
      "expo-notifications",
      { icon: "./assets/images/notification-icon.png", color: BRAND_COLOR },
    ],
    [
      "@kingstinct/react-native-healthkit",
      {
        NSHealthShareUsageDescription:
          "Roundway imports your runs, rides and walks, and shows your watch's heart rate.",
        // App Store validation requires this key, because the library links the write API.
        NSHealthUpdateUsageDescription:
          "Roundway never changes your health data.",
        background: false,
      },
    ],
    "react-native-health-connect",
    // Records and guides with the screen off, in a foreground service on Android.
    [
      "expo-location",
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_PURPOSE,
        locationAlwaysPermission: BACKGROUND_LOCATION_PURPOSE,
        // The library links Core Motion, so App Store validation requires this key.
        motionUsagePermission: "Roundway never reads your motion activity.",
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: "./assets/images/notification-icon.png",
      },
    ],
    // Ducks music under prompts. Android needs no media service, since the location service keeps the app running.
    [
      "expo-audio",
      {
        microphonePermission: MICROPHONE_PURPOSE,
        enableBackgroundPlayback: false,
      },
    ],
    // Push-to-talk voice commands.
    [
      "expo-speech-recognition",
      {
        microphonePermission: MICROPHONE_PURPOSE,
        speechRecognitionPermission:
          "Roundway turns your spoken commands into actions, on this phone where it can.",
      },
    ],
    // Lists the friends whom the user can invite to live share.
    [
      "expo-contacts",
      {
        contactsPermission:
          "Roundway lists your contacts so that you can invite friends to follow a workout. Only the addresses that you invite leave your phone.",
      },
    ],
    // Health Connect needs API level 26.
    ["expo-build-properties", { android: { minSdkVersion: 26 } }],
    ["./plugins/with-async-storage-size.cjs", { sizeMb: 200 }],
  ],
  extra: { apiUrl: serverUrl.origin },
};

export default config;
