export const health = {
  section: "Health and watch",
  missing: {
    label: "Health import",
    hint: "This browser has no health store. Use Roundway on your phone to import workouts and read a watch's heart rate.",
  },
  open: "Open {{name}}",
  connectHint: "Import workouts and read your watch's heart rate",
  footnote:
    "Roundway only reads from {{name}}. Imported workouts and heart rates are saved to your account, and a run that your watch also recorded counts once.",
  failure: {
    unavailable:
      "{{name}} isn't available on this device. Install or update it, then try again.",
    denied:
      "Roundway isn't allowed to read your workouts and their distance. Allow it in {{name}}, then try again.",
    interrupted:
      "The import stopped early. What was imported is kept, and the rest follows next time.",
  },
  import: {
    label: "Import workouts",
    searching: "Looking for workouts…",
    progress: "Importing {{completed}} of {{total}}",
    noWorkouts:
      "No workouts found. If you expected some, check Roundway's access in {{name}}.",
    imported_one: "{{formattedCount}} workout imported",
    imported_other: "{{formattedCount}} workouts imported",
    invalid: "{{formattedCount}} couldn't be read",
    checked: "checked {{age}}",
  },
  watch: {
    label: "Watch",
    disconnected: "Turn on {{name}} to see your watch",
    silent:
      "No heart rate in the last {{count}} days. Check that your watch syncs to {{name}}.",
    sample: "{{source}} · {{bpm}} bpm, {{age}}",
  },
  age: {
    now: "just now",
    minutes: "{{count}} min ago",
    hours: "{{count}} h ago",
    days_one: "{{count}} day ago",
    days_other: "{{count}} days ago",
  },
  notifications: {
    section: "Notifications",
    reminderChannel: "Workout reminders",
    turnChannel: "Turn prompts",
    on: "On",
    off: "Off",
    whileOpen: "In a browser, reminders appear only while Roundway is open.",
    exactAlarms: "Reminders on the minute",
    exactAlarmsHint:
      "Allow Roundway under Alarms & reminders, or Android may deliver them late",
    turnPrompts: "Turns on your watch",
    turnPromptsHint:
      "Posts each turn as a notification, which a paired watch mirrors",
    turnPromptsDenied:
      "Allow notifications for Roundway to get turns on your watch.",
  },
} as const;
