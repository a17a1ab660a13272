import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { RECOGNITION_LOCALE, runRecognition } from "../common-speech";
import type { SpeechRecognizer } from "../speech";

async function isOnDeviceModelInstalled(): Promise<boolean> {
  if (!ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) return false;
  // Some Android recognition services reject this query.
  return ExpoSpeechRecognitionModule.getSupportedLocales({}).then(
    ({ installedLocales }) => installedLocales.includes(RECOGNITION_LOCALE),
    () => false,
  );
}

let isCancelled = false;

export const nativeSpeechRecognizer: SpeechRecognizer = {
  async recognizeUtterance(expectedPhrases) {
    isCancelled = false;
    const { granted } =
      await ExpoSpeechRecognitionModule.requestPermissionsAsync();
    if (!granted) return { failure: "denied" };
    if (!ExpoSpeechRecognitionModule.isRecognitionAvailable())
      return { failure: "unavailable" };
    const requiresOnDeviceRecognition = await isOnDeviceModelInstalled();
    // `abort` has no effect on a session that has not started.
    if (isCancelled) return { failure: "cancelled" };
    return runRecognition({
      contextualStrings: expectedPhrases,
      requiresOnDeviceRecognition,
      // These two select the language models for single words.
      iosTaskHint: "confirmation",
      androidIntentOptions: { EXTRA_LANGUAGE_MODEL: "web_search" },
      // The default category stops the music.
      iosCategory: {
        category: "playAndRecord",
        categoryOptions: ["duckOthers", "defaultToSpeaker", "allowBluetooth"],
        mode: "default",
      },
    });
  },
  cancelRecognition() {
    isCancelled = true;
    ExpoSpeechRecognitionModule.abort();
  },
};
