export interface SpeechOutput {
  canDuckMusic: boolean;
  /** Activates the audio session. With `shouldDuckMusic`, other apps play more quietly until `releaseAudio`. */
  acquireAudio(shouldDuckMusic: boolean): Promise<void>;
  releaseAudio(): Promise<void>;
  /** Settles when the utterance ends. A speech engine that has shut down neither settles it nor calls `onStart`. */
  speakText(text: string, onStart: () => void): Promise<void>;
  stopSpeaking(): Promise<void>;
}

export type RecognitionFailure =
  "cancelled" | "denied" | "offline" | "unavailable";

/** `transcripts` are the alternatives for one utterance, best first; silence gives none. */
export type RecognitionResult =
  { transcripts: string[] } | { failure: RecognitionFailure };

export interface SpeechRecognizer {
  /** Requests permission if necessary, and listens for one utterance. */
  recognizeUtterance(expectedPhrases: string[]): Promise<RecognitionResult>;
  cancelRecognition(): void;
}
