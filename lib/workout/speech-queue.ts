import type { Prompt } from "@roundway/core/workout/prompts";
import type { Clock } from "@/lib/platform/services";
import type { SpeechOutput } from "@/lib/platform/speech";

export interface Utterance extends Pick<Prompt, "priority" | "expiresAtMs"> {
  text: string;
}

const AUDIO_CALL_TIMEOUT_MS = 2000;
const UTTERANCE_BASE_TIMEOUT_MS = 5000;
/** About twice the time that the default speech rate takes. */
const TIMEOUT_MS_PER_CHARACTER = 150;

/** Owns the audio session: speaks one utterance at a time, and restores the music when none is left. */
export class SpeechQueue {
  private pendingUtterances: Utterance[] = [];
  private currentUtterance: Utterance | null = null;
  private activeCall: { deadlineMs: number; abortCall(): void } | null = null;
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
      this.activeCall.abortCall();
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
    if (this.currentUtterance) this.activeCall?.abortCall();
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
      await this.waitForCall(output.acquireAudio(this.shouldDuckMusic()));
    while (!this.isSuspended) {
      const utterance = this.pendingUtterances.shift();
      if (!utterance) break;
      if (this.clock.getTimeMs() > utterance.expiresAtMs) continue;
      this.currentUtterance = utterance;
      const isComplete = await this.waitForCall(
        output.speakText(utterance.text),
        UTTERANCE_BASE_TIMEOUT_MS +
          TIMEOUT_MS_PER_CHARACTER * utterance.text.length,
      );
      this.currentUtterance = null;
      if (!isComplete) await this.waitForCall(output.stopSpeaking());
    }
    await this.waitForCall(output.releaseAudio());
  }

  /** Resolves to false if `call` fails, times out or is aborted. */
  private async waitForCall(
    call: Promise<void>,
    timeoutMs = AUDIO_CALL_TIMEOUT_MS,
  ): Promise<boolean> {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const isComplete = await new Promise<boolean>((resolve) => {
      const abortCall = (): void => resolve(false);
      this.activeCall = {
        deadlineMs: this.clock.getTimeMs() + timeoutMs,
        abortCall,
      };
      timer = setTimeout(abortCall, timeoutMs);
      void call.then(() => resolve(true), console.warn).then(abortCall);
    });
    clearTimeout(timer);
    this.activeCall = null;
    return isComplete;
  }
}
