import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Snackbar } from "react-native-paper";
import { useStore } from "zustand";
import { CONTENT_COLUMN, RADIUS } from "@/constants/layout";
import { runToastAction, toastStore } from "@/lib/feedback/toast";

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 76;

export function ToastHost(): ReactNode {
  const { toast } = useStore(toastStore);
  if (!toast) return null;
  return (
    <Snackbar
      visible
      // The toast store owns the timeout.
      duration={Infinity}
      onDismiss={() => {}}
      action={
        toast.action && { label: toast.action.label, onPress: runToastAction }
      }
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      {toast.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { ...CONTENT_COLUMN, bottom: BOTTOM_OFFSET },
  toast: { borderRadius: RADIUS.card, marginHorizontal: 16 },
});
