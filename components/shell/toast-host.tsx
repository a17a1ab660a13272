import { useEffect, type ReactNode } from "react";
import {
  AppState,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  View,
} from "react-native";
import { Snackbar } from "react-native-paper";
import { useStore } from "zustand";
import { Announcement } from "@/components/ui/announcement";
import { CONTENT_COLUMN, RADIUS } from "@/constants/layout";
import { MAX_FONT_SCALE } from "@/constants/typography";
import {
  flushToastExpiry,
  runToastAction,
  toastStore,
} from "@/lib/feedback/toast";

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 76;

/** Stays mounted, because `KeyboardAvoidingView` ignores a keyboard that opened earlier. */
export function ToastHost(): ReactNode {
  const { toast } = useStore(toastStore);
  // A phone suspends timers in the background, and can then end the process.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "background") flushToastExpiry();
    });
    return () => subscription.remove();
  }, []);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      <View style={styles.layer}>
        {toast && (
          <Snackbar
            visible
            // The toast store owns the timeout.
            duration={Infinity}
            onDismiss={() => {}}
            action={
              toast.action && {
                label: toast.action.label,
                onPress: runToastAction,
              }
            }
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            wrapperStyle={styles.wrapper}
            style={styles.toast}
          >
            {toast.message}
          </Snackbar>
        )}
      </View>
      {/* The snackbar is a live region, which iOS does not support. */}
      {toast && Platform.OS === "ios" && <Announcement text={toast.message} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, pointerEvents: "box-none" },
  wrapper: { ...CONTENT_COLUMN, bottom: BOTTOM_OFFSET },
  toast: { borderRadius: RADIUS.card, marginHorizontal: 16 },
});
