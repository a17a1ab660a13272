import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { DARK_PALETTE } from "@/constants/palette";
import type { DevEnvironment } from "../dev-environment";
import type { TranscriptEntry } from "../fakes/transcript";

const ENTRY_ICONS = {
  speech: "volume-high",
  notification: "bell-outline",
  command: "microphone",
} as const;

function EntryLine({
  entry,
  lineCount,
}: {
  entry: TranscriptEntry;
  lineCount?: number;
}): ReactNode {
  return (
    <View style={styles.line}>
      <Icon name={ENTRY_ICONS[entry.kind]} size={16} color="warning" />
      <AppText variant="caption" numberOfLines={lineCount}>
        {`${new Date(entry.timeMs).toLocaleTimeString("en-GB")}  ${entry.text}`}
      </AppText>
    </View>
  );
}

export function LatestTranscriptEntry({
  transcript,
}: DevEnvironment): ReactNode {
  const entry = useStore(transcript.store, ({ entries }) => entries.at(-1));
  return (
    <View style={styles.latest}>
      {entry && <EntryLine entry={entry} lineCount={1} />}
    </View>
  );
}

/** Lists the transcript, newest first. */
export function TranscriptView({ transcript }: DevEnvironment): ReactNode {
  const { entries } = useStore(transcript.store);
  return (
    <ScrollView
      role="log"
      aria-label="Transcript"
      tabIndex={0}
      style={styles.log}
    >
      {entries.length === 0 && (
        <AppText variant="caption" color="mutedText">
          Speech and notifications appear here.
        </AppText>
      )}
      {entries
        .map((entry) => <EntryLine key={entry.id} entry={entry} />)
        .reverse()}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: 6, paddingVertical: 1 },
  latest: { flex: 1, justifyContent: "center", paddingLeft: 4 },
  log: {
    height: 68,
    flexGrow: 0,
    padding: 6,
    borderRadius: 6,
    backgroundColor: DARK_PALETTE.surface,
  },
});
