import * as Speech from "expo-speech";
import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
} from "expo-speech-recognition";
import { i18n } from "@/lib/i18n/i18n";
import type { RecognitionResult } from "./speech";

export const RECOGNITION_LOCALE = "en-US";
const MAX_ALTERNATIVE_COUNT = 5;

const RESULTS_BY_ERROR_CODE: Partial<
  Record<ExpoSpeechRecognitionErrorCode, RecognitionResult>
> = {
  aborted: { failure: "cancelled" },
  interrupted: { failure: "cancelled" },
  network: { failure: "offline" },
  "not-allowed": { failure: "denied" },
  "no-speech": { transcripts: [] },
  "speech-timeout": { transcripts: [] },
};

export function speakText(text: string, onStart: () => void): Promise<void> {
  return new Promise((resolve, reject) =>
    Speech.speak(text, {
      language: i18n.language,
      onStart,
      onDone: () => resolve(),
      onStopped: () => resolve(),
      onError: reject,
    }),
  );
}

/** Runs one recognition session. Every session closes with an `end` event, also after an error. */
export function runRecognition(
  options: ExpoSpeechRecognitionOptions,
): Promise<RecognitionResult> {
  return new Promise((resolve) => {
    let result: RecognitionResult | null = null;
    const subscriptions = [
      ExpoSpeechRecognitionModule.addListener("result", ({ results }) => {
        result = { transcripts: results.map(({ transcript }) => transcript) };
      }),
      ExpoSpeechRecognitionModule.addListener("error", ({ error }) => {
        result ??= RESULTS_BY_ERROR_CODE[error] ?? { failure: "unavailable" };
      }),
      ExpoSpeechRecognitionModule.addListener("end", () => {
        for (const subscription of subscriptions) subscription.remove();
        resolve(result ?? { transcripts: [] });
      }),
    ];
    ExpoSpeechRecognitionModule.start({
      lang: RECOGNITION_LOCALE,
      maxAlternatives: MAX_ALTERNATIVE_COUNT,
      ...options,
    });
  });
}
