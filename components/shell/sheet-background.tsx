import {
  useEffect,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { openSheetStore } from "@/lib/feedback/open-sheets";

/** Takes the screens out of the focus order while a sheet covers them, and returns the keyboard focus afterwards. */
export function SheetBackground({ children }: PropsWithChildren): ReactNode {
  const isCovered = useStore(openSheetStore, ({ openCount }) => openCount > 0);
  const lastFocusedRef = useRef<{ focus(): void }>(null);
  useEffect(() => {
    if (!isCovered) lastFocusedRef.current?.focus();
  }, [isCovered]);
  const browserProps = {
    inert: isCovered,
    onFocus: ({ target }: { target: { focus(): void } }) =>
      void (lastFocusedRef.current = target),
  };
  return (
    <View
      {...(Platform.OS === "web" && browserProps)}
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
