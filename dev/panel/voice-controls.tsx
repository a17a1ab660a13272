import { VOICE_COMMAND_PHRASES } from "@roundway/core/voice/commands";
import { useState, type ReactNode } from "react";
import { StyleSheet, TextInput } from "react-native";
import { DARK_PALETTE } from "@/constants/palette";
import { showToast } from "@/lib/feedback/toast";
import type { DevEnvironment } from "../dev-environment";
import { PanelButton } from "./panel-button";
import { PanelRow } from "./panel-row";

export function VoiceControls({
  runtime,
  microphone,
}: DevEnvironment): ReactNode {
  const [text, setText] = useState("");

  /** Opens the microphone, unless it is open, and says `phrase`. */
  function sayPhrase(phrase: string): void {
    const { account } = runtime.session.store.getState();
    if (!account?.workout.store.getState().state)
      return showToast({ message: "Start a workout first." });
    microphone.sayText(phrase);
    void account.voiceControl.listenForCommand();
    setText("");
  }

  return (
    <PanelRow label="Say">
      {VOICE_COMMAND_PHRASES.map((phrase) => (
        <PanelButton
          key={phrase}
          label={phrase}
          onPress={() => sayPhrase(phrase)}
        />
      ))}
      <TextInput
        aria-label="Other words"
        placeholder="other words ⏎"
        placeholderTextColor={DARK_PALETTE.mutedText}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => sayPhrase(text)}
        style={styles.input}
      />
    </PanelRow>
  );
}

const styles = StyleSheet.create({
  input: {
    width: 130,
    height: 26,
    paddingHorizontal: 8,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: DARK_PALETTE.border,
    color: DARK_PALETTE.text,
    fontSize: 12,
  },
});
