import { stop } from "expo-speech";
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { runRecognition, speakText } from "../common-speech";
import type { SpeechOutput, SpeechRecognizer } from "../speech";

export function createBrowserSpeechOutput(): SpeechOutput | null {
  if (!("speechSynthesis" in window)) return null;
  return {
    // A page has no control over the audio of other apps.
    canDuckMusic: false,
    acquireAudio: async () => {},
    releaseAudio: async () => {},
    speakText,
    stopSpeaking: stop,
  };
}

export function createBrowserSpeechRecognizer(): SpeechRecognizer | null {
  if (!ExpoSpeechRecognitionModule.isRecognitionAvailable()) return null;
  return {
    recognizeUtterance: () => runRecognition({}),
    cancelRecognition: () => ExpoSpeechRecognitionModule.abort(),
  };
}
