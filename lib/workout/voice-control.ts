import { VOICE_COMMAND_PHRASES } from "@roundway/core/voice/commands";
import {
  IDLE_VOICE_DIALOG,
  interpretSpeech,
  isAwaitingConfirmation,
  type VoiceDialog,
} from "@roundway/core/voice/dialog";
import type { Prompt } from "@roundway/core/workout/prompts";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Clock } from "@/lib/platform/services";
import type {
  RecognitionFailure,
  SpeechRecognizer,
} from "@/lib/platform/speech";
import type { Announcer } from "./announcer";
import type { WorkoutCommand, WorkoutController } from "./workout-controller";

interface VoiceState {
  /** `replying` lasts while a command runs, or a question that needs an answer is spoken. */
  phase: "idle" | "listening" | "replying";
  /** The reply to the last utterance, for display. */
  replyText: string | null;
  failure: Exclude<RecognitionFailure, "cancelled"> | "unsupported" | null;
}

const IDLE_STATE: VoiceState = {
  phase: "idle",
  replyText: null,
  failure: null,
};
/** Wind or music can keep a recogniser listening, and no turn is announced until it stops. */
const LISTENING_TIMEOUT_MS = 12_000;

/** Push-to-talk control of the workout. */
export class VoiceControl {
  readonly store: StoreApi<VoiceState> = createStore(() => IDLE_STATE);
  private isCancelled = false;
  private listeningDeadlineMs = 0;

  constructor(
    private readonly recognizer: SpeechRecognizer | null,
    private readonly clock: Clock,
    private readonly workout: WorkoutController,
    private readonly announcer: Announcer,
  ) {}

  /** Listens for one command, and for the answer if the command needs confirmation. */
  async listenForCommand(): Promise<void> {
    if (this.store.getState().phase !== "idle") return;
    const { recognizer } = this;
    if (!recognizer) return this.store.setState({ failure: "unsupported" });
    this.isCancelled = false;
    this.clearReply();
    try {
      let dialog = await this.handleUtterance(recognizer, IDLE_VOICE_DIALOG);
      while (isAwaitingConfirmation(dialog, this.clock.getTimeMs())) {
        await this.announcer.queue.waitUntilIdle();
        dialog = await this.handleUtterance(recognizer, dialog);
      }
    } catch (error) {
      console.warn(error);
      this.store.setState({ failure: "unavailable" });
    }
    this.store.setState({ phase: "idle" });
  }

  cancelListening(): void {
    this.isCancelled = true;
    if (this.store.getState().phase === "listening")
      this.recognizer?.cancelRecognition();
  }

  /** Enforces the timeout where timers are suspended, as in the background on Android. */
  checkTimeout(): void {
    if (
      this.store.getState().phase === "listening" &&
      this.clock.getTimeMs() >= this.listeningDeadlineMs
    )
      this.cancelListening();
  }

  clearReply(): void {
    this.store.setState({ replyText: null, failure: null });
  }

  private async handleUtterance(
    recognizer: SpeechRecognizer,
    dialog: VoiceDialog,
  ): Promise<VoiceDialog> {
    this.listeningDeadlineMs = this.clock.getTimeMs() + LISTENING_TIMEOUT_MS;
    this.store.setState({ phase: "listening" });
    const timer = setTimeout(
      () => this.cancelListening(),
      LISTENING_TIMEOUT_MS,
    );
    const result = await this.announcer.queue
      .suspendDuring(async () =>
        this.isCancelled
          ? { failure: "cancelled" as const }
          : recognizer.recognizeUtterance(VOICE_COMMAND_PHRASES),
      )
      .finally(() => clearTimeout(timer));
    this.store.setState({ phase: "replying", replyText: null });
    if ("failure" in result) {
      if (result.failure !== "cancelled")
        this.store.setState({ failure: result.failure });
      return IDLE_VOICE_DIALOG;
    }

    const transition = interpretSpeech(
      dialog,
      result.transcripts,
      this.clock.getTimeMs(),
    );
    this.announcer.announcePrompts(transition.prompts);
    this.showReply(transition.prompts);
    if (transition.event)
      await this.runCommand(transition.event.type as WorkoutCommand);
    return transition.dialog;
  }

  private async runCommand(command: WorkoutCommand): Promise<void> {
    const unsubscribe = this.workout.subscribeToEvents(({ event, prompts }) => {
      if (event.type === command) this.showReply(prompts);
    });
    await this.workout.runCommand(command).finally(unsubscribe);
  }

  private showReply(prompts: readonly Prompt[]): void {
    const [utterance] = this.announcer.createUtterances(prompts);
    if (utterance) this.store.setState({ replyText: utterance.text });
  }
}
