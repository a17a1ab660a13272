import type {
  RecognitionResult,
  SpeechOutput,
  SpeechRecognizer,
} from "@/lib/platform/speech";
import type { Transcript } from "./transcript";

/** Writes every utterance to `transcript`, and speaks it aloud if the browser has a voice. */
export function createTranscribedSpeech(
  browserOutput: SpeechOutput | null,
  transcript: Transcript,
  isRealTime: () => boolean,
): SpeechOutput {
  return {
    canDuckMusic: true,
    acquireAudio: async () => {},
    releaseAudio: async () => {},
    stopSpeaking: async () => browserOutput?.stopSpeaking(),
    async speakText(text, onStart) {
      transcript.addEntry("speech", text);
      if (!browserOutput || speechSynthesis.getVoices().length === 0) return;
      if (isRealTime()) return browserOutput.speakText(text, onStart);
      // On an accelerated clock, prompts would expire while they wait for the voice.
      if (!speechSynthesis.speaking)
        browserOutput.speakText(text, onStart).catch(console.warn);
    },
  };
}

export interface SimulatedMicrophone extends SpeechRecognizer {
  /** Answers the current recognition, or else the next one. */
  sayText(text: string): void;
}

export function createSimulatedMicrophone(
  transcript: Transcript,
): SimulatedMicrophone {
  const queuedResults: RecognitionResult[] = [];
  let resolveRecognition: ((result: RecognitionResult) => void) | null = null;

  function submitResult(result: RecognitionResult): void {
    if (resolveRecognition) resolveRecognition(result);
    else queuedResults.push(result);
    resolveRecognition = null;
  }

  return {
    sayText(text) {
      transcript.addEntry("command", text);
      submitResult({ transcripts: [text] });
    },
    recognizeUtterance: async () =>
      queuedResults.shift() ??
      new Promise((resolve) => (resolveRecognition = resolve)),
    cancelRecognition() {
      if (resolveRecognition) submitResult({ failure: "cancelled" });
    },
  };
}
