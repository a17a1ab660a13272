import { foldText } from "../text/fold-text";

export type VoiceCommand =
  | "pause"
  | "resume"
  | "requestStatus"
  | "requestDistance"
  | "takeMeBack"
  | "finish";

/** The canonical phrases, as hints for the speech recogniser. */
export const VOICE_COMMAND_PHRASES = [
  "pause",
  "resume",
  "status",
  "how far",
  "take me back",
  "finish",
  "yes",
  "no",
];

const WORKOUT_NOUN =
  "(?:(?:the|my|this) )?(?:workout|run|ride|walk|activity|recording|session)";

/**
 * The first match wins, so a question that contains a command's word ("how far to the
 * finish") stays a question. Homophones that recognisers return are included.
 */
const COMMAND_PATTERNS: [VoiceCommand, string][] = [
  [
    "requestDistance",
    "how (?:far|much (?:further|farther|longer|more|is left|left)|many (?:k|km|kilomet\\w+|miles))|distance|remaining|(?:whats|is|long) left|(?:long|much) to go|there yet",
  ],
  [
    "takeMeBack",
    "(?:take|get|guide|bring|lead) me (?:back|home)|(?:go|head|way|turn) (?:back|home)|back to (?:the )?start",
  ],
  [
    "requestStatus",
    "status|stats|statistics|update|progress|pace|speed|heart rate|how (?:am i|im|fast|long|are we)|hows it going|(?:my|whats the|what is the) time",
  ],
  [
    "resume",
    "resume|un ?pause|continue|carry on|keep going|go on|lets go|restart|start|end (?:the )?pause",
  ],
  [
    "finish",
    `finish(?:ed)?|finnish|done|end|(?:stop|save|complete) ${WORKOUT_NOUN}`,
  ],
  ["pause", "paused?|paws|pours|pores|stop|hold on|hang on|wait|break"],
];

function compilePattern(alternatives: string): RegExp {
  return new RegExp(`\\b(?:${alternatives})\\b`);
}

const COMMAND_EXPRESSIONS = COMMAND_PATTERNS.map(([command, pattern]) => ({
  command,
  expression: compilePattern(pattern),
}));
const NEGATION = compilePattern("dont|not|never|cant|wont");
const REFUSAL = compilePattern(
  "no|nope|nah|cancel|wait|continue|keep going|carry on",
);
const AGREEMENT = compilePattern(
  "yes|yeah|yep|yup|sure|ok|okay|confirm(?:ed)?|correct|do it",
);

const STOP = compilePattern("stop");

function normalizeTranscript(transcript: string): string {
  return foldText(transcript).replace(/[^a-z0-9]+/g, " ");
}

/** Returns `null` for an unknown or negated command ("don't stop"). */
export function parseVoiceCommand(transcript: string): VoiceCommand | null {
  const text = normalizeTranscript(transcript);
  if (NEGATION.test(text)) return null;
  return (
    COMMAND_EXPRESSIONS.find(({ expression }) => expression.test(text))
      ?.command ?? null
  );
}

/** Parses the answer to the finish question. Returns `null` if it is neither yes nor no. */
export function parseFinishAnswer(transcript: string): boolean | null {
  const text = normalizeTranscript(transcript);
  if (NEGATION.test(text) || REFUSAL.test(text)) return false;
  const command = parseVoiceCommand(transcript);
  // "Yes, stop" agrees, although "stop" alone pauses.
  const isAgreement =
    AGREEMENT.test(text) && (command === null || STOP.test(text));
  return command === "finish" || isAgreement ? true : null;
}
