import { persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Clock } from "@/lib/platform/services";

export interface TranscriptEntry {
  id: number;
  kind: "speech" | "notification" | "command";
  text: string;
  timeMs: number;
}

/** What the app has spoken, posted and heard, oldest first. */
export interface Transcript {
  store: StoreApi<{ entries: TranscriptEntry[] }>;
  addEntry(kind: TranscriptEntry["kind"], text: string): void;
  getTexts(kind: TranscriptEntry["kind"]): string[];
}

const MAX_ENTRY_COUNT = 200;

export function createTranscript(clock: Clock): Transcript {
  const store = createStore(
    persist<{ entries: TranscriptEntry[] }>(() => ({ entries: [] }), {
      name: "dev/transcript",
    }),
  );
  return {
    store,
    addEntry(kind, text) {
      const { entries } = store.getState();
      const id = (entries.at(-1)?.id ?? 0) + 1;
      const entry = { id, kind, text, timeMs: clock.getTimeMs() };
      store.setState({ entries: [...entries, entry].slice(-MAX_ENTRY_COUNT) });
    },
    getTexts: (kind) =>
      store
        .getState()
        .entries.filter((entry) => entry.kind === kind)
        .map(({ text }) => text),
  };
}
