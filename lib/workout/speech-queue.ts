import type { Prompt } from "@roundway/core/workout/prompts";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Clock } from "@/lib/platform/services";
import type { SpeechOutput } from "@/lib/platform/speech";

export interface Utterance extends Pick<Prompt, "priority" | "expiresAtMs"> {
  text: string;
}

interface SpeechState {
  /** True from an utterance's error or timeout until another one completes. */
  isFailing: boolean;
}

type CallResult = "completed" | "failed" | "interrupted";

const AUDIO_CALL_TIMEOUT_MS = 2000;
/** Applies until an utterance starts, and again from then on, extended by its length. */
const UTTERANCE_BASE_TIMEOUT_MS = 5000;
/** About twice the time that the default speech rate takes. */
const TIMEOUT_MS_PER_CHARACTER = 150;

/** Owns the audio session: speaks one utterance at a time, and restores the music when none is left. */
export class SpeechQueue {
  readonly store: StoreApi<SpeechState> = createStore<SpeechState>(() => ({
    isFailing: false,
  }));
  private pendingUtterances: Utterance[] = [];
  private currentUtterance: Utterance | null = null;
  private activeCall: {
    deadlineMs: number;
    settleCall(result: CallResult): void;
  } | null = null;
  private drainTask: Promise<void> | null = null;
  private isSuspended = false;

  constructor(
    private readonly output: SpeechOutput | null,
    private readonly clock: Clock,
    private readonly shouldDuckMusic: () => boolean,
  ) {}

  enqueueUtterances(utterances: readonly Utterance[]): void {
    if (!this.output || utterances.length === 0) return;
    this.pendingUtterances = [...this.pendingUtterances, ...utterances].sort(
      (left, right) => right.priority - left.priority,
    );
    const [{ priority }] = this.pendingUtterances;
    if (priority > (this.currentUtterance?.priority ?? Infinity))
      this.interruptUtterance();
    this.startDraining();
  }

  /** Enforces the timeouts where timers are suspended, as in the background on Android. */
  checkTimeout(): void {
    if (this.activeCall && this.clock.getTimeMs() >= this.activeCall.deadlineMs)
      this.activeCall.settleCall("failed");
  }

  cancelUtterances(): void {
    this.pendingUtterances = [];
    this.interruptUtterance();
  }

  async waitUntilIdle(): Promise<void> {
    while (this.drainTask) await this.drainTask;
  }

  /** Speaks nothing while `task` uses the microphone, and then releases the session that `task` activated. */
  async suspendDuring<Result>(task: () => Promise<Result>): Promise<Result> {
    this.isSuspended = true;
    this.interruptUtterance();
    try {
      await this.waitUntilIdle();
      return await task();
    } finally {
      this.isSuspended = false;
      this.startDraining();
    }
  }

  private interruptUtterance(): void {
    if (this.currentUtterance) this.activeCall?.settleCall("interrupted");
  }

  private startDraining(): void {
    if (!this.output || this.isSuspended) return;
    this.drainTask ??= this.drainUtterances(this.output).then(() => {
      this.drainTask = null;
      if (this.pendingUtterances.length > 0) this.startDraining();
    });
  }

  private async drainUtterances(output: SpeechOutput): Promise<void> {
    if (this.pendingUtterances.length > 0)
      await this.waitForCall(() => output.acquireAudio(this.shouldDuckMusic()));
    while (!this.isSuspended) {
      const utterance = this.pendingUtterances.shift();
      if (!utterance) break;
      if (this.clock.getTimeMs() > utterance.expiresAtMs) continue;
      this.currentUtterance = utterance;
      const { text } = utterance;
      const speakingTimeoutMs =
        UTTERANCE_BASE_TIMEOUT_MS + TIMEOUT_MS_PER_CHARACTER * text.length;
      const result = await this.waitForCall(
        (restartTimeout) =>
          output.speakText(text, () => restartTimeout(speakingTimeoutMs)),
        UTTERANCE_BASE_TIMEOUT_MS,
      );
      this.currentUtterance = null;
      if (result !== "interrupted")
        this.store.setState({ isFailing: result === "failed" });
      if (result !== "completed")
        await this.waitForCall(() => output.stopSpeaking());
    }
    await this.waitForCall(() => output.releaseAudio());
  }

  /** A rejection and a timeout both resolve to `failed`. */
  private waitForCall(
    startCall: (restartTimeout: (timeoutMs: number) => void) => Promise<void>,
    initialTimeoutMs = AUDIO_CALL_TIMEOUT_MS,
  ): Promise<CallResult> {
    return new Promise((resolve) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const call = {
        deadlineMs: Infinity,
        settleCall: (result: CallResult): void => {
          clearTimeout(timer);
          if (this.activeCall === call) this.activeCall = null;
          resolve(result);
        },
      };
      const restartTimeout = (timeoutMs: number): void => {
        clearTimeout(timer);
        timer = setTimeout(() => call.settleCall("failed"), timeoutMs);
        call.deadlineMs = this.clock.getTimeMs() + timeoutMs;
      };
      this.activeCall = call;
      restartTimeout(initialTimeoutMs);
      startCall(restartTimeout).then(
        () => call.settleCall("completed"),
        (error: unknown) => {
          console.warn(error);
          call.settleCall("failed");
        },
      );
    });
  }
}
