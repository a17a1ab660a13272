import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { useStore } from "zustand";
import { DARK_THEME } from "@/constants/theme";
import type { DevEnvironment } from "../dev-environment";
import { ClockControls, GpsControls } from "./gps-controls";
import { HealthControls } from "./health-controls";
import { LoginControls } from "./login-controls";
import { PanelButton } from "./panel-button";
import { LatestTranscriptEntry, TranscriptView } from "./transcript-view";
import { VoiceControls } from "./voice-controls";

/** Takes its own row above the app, so it covers no control. */
export function DevPanel(environment: DevEnvironment): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const isSignedOut = useStore(
    environment.runtime.session.store,
    ({ status }) => status === "signedOut" || status === "expired",
  );
  return (
    <ThemeProvider theme={DARK_THEME}>
      <View testID="dev-panel" style={styles.panel}>
        <View style={styles.row}>
          <PanelButton
            label="Dev tools"
            isActive
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
          {isSignedOut ? (
            <LoginControls {...environment} />
          ) : (
            !isExpanded && <LatestTranscriptEntry {...environment} />
          )}
        </View>
        {isExpanded && (
          <>
            <ScrollView
              style={styles.controls}
              contentContainerStyle={styles.row}
            >
              <GpsControls {...environment} />
              <VoiceControls {...environment} />
              <HealthControls {...environment} />
              <ClockControls {...environment} />
            </ScrollView>
            <TranscriptView {...environment} />
          </>
        )}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: 6,
    padding: 4,
    backgroundColor: DARK_THEME.palette.insetSurface,
  },
  controls: { maxHeight: 192, flexGrow: 0 },
  row: { flexDirection: "row", flexWrap: "wrap", gap: 4 },
});
