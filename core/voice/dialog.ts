import type { WorkoutEvent } from "../workout/events";
import { createPrompt, type Prompt } from "../workout/prompts";
import {
  parseFinishAnswer,
  parseVoiceCommand,
  type VoiceCommand,
} from "./commands";

const CONFIRMATION_TIMEOUT_MS = 30_000;

export interface VoiceDialog {
  /** The time until which an answer confirms the finish. */
  confirmationDeadlineMs: number | null;
}

export const IDLE_VOICE_DIALOG: VoiceDialog = { confirmationDeadlineMs: null };

interface VoiceTransition {
  dialog: VoiceDialog;
  event: WorkoutEvent | null;
  prompts: Prompt[];
}

export function isAwaitingConfirmation(
  { confirmationDeadlineMs }: VoiceDialog,
  nowMs: number,
): boolean {
  return confirmationDeadlineMs !== null && nowMs <= confirmationDeadlineMs;
}

function createDispatch(type: VoiceCommand, timeMs: number): VoiceTransition {
  return { dialog: IDLE_VOICE_DIALOG, event: { type, timeMs }, prompts: [] };
}

function createReply(
  kind: "confirmFinish" | "finishCancelled" | "notUnderstood",
  nowMs: number,
): VoiceTransition {
  return {
    dialog:
      kind === "confirmFinish"
        ? { confirmationDeadlineMs: nowMs + CONFIRMATION_TIMEOUT_MS }
        : IDLE_VOICE_DIALOG,
    event: null,
    prompts: [createPrompt({ kind }, nowMs)],
  };
}

/** Interprets one utterance, given as the recogniser's alternative `transcripts`, best first. */
export function interpretSpeech(
  dialog: VoiceDialog,
  transcripts: readonly string[],
  nowMs: number,
): VoiceTransition {
  const isConfirming = isAwaitingConfirmation(dialog, nowMs);
  for (const transcript of transcripts) {
    const answer = isConfirming ? parseFinishAnswer(transcript) : null;
    if (answer !== null)
      return answer
        ? createDispatch("finish", nowMs)
        : createReply("finishCancelled", nowMs);
    const command = parseVoiceCommand(transcript);
    if (command)
      return command === "finish"
        ? createReply("confirmFinish", nowMs)
        : createDispatch(command, nowMs);
  }
  return createReply(isConfirming ? "finishCancelled" : "notUnderstood", nowMs);
}
