import type { ReactNode } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_COLUMN, SPACING } from "@/constants/layout";
import { usePalette } from "@/hooks/use-app-theme";
import { navigateBack } from "@/lib/navigation/navigate-back";
import { AppText, CompactText } from "./app-text";
import { BackButton } from "./back-button";

interface ScreenProps {
  /** A `tab` has a large title and ends at the tab bar. A `stack` screen has a back button beside its title. */
  kind: "tab" | "stack";
  /** Without a title the screen has no header. */
  title?: string;
  headerActions?: ReactNode;
  /** Replaces the back button's navigation. */
  onBack?(): void;
  /** Pass false when `children` scroll by themselves, and give them `SCROLL_CONTENT_STYLE`. */
  isScrollable?: boolean;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export const SCROLL_CONTENT_STYLE = {
  ...CONTENT_COLUMN,
  flexGrow: 1,
  padding: SPACING.gutter,
  paddingTop: SPACING.sm,
  gap: SPACING.gutter,
};

export function Screen({
  kind,
  title,
  headerActions,
  onBack = navigateBack,
  isScrollable = true,
  footer,
  children,
}: ScreenProps): ReactNode {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isTab = kind === "tab";
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset.
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.fill,
        { backgroundColor: palette.background, paddingTop: insets.top },
      ]}
    >
      {title !== undefined && (
        <View style={[styles.header, !isTab && styles.stackHeader]}>
          {!isTab && <BackButton variant="plain" onPress={onBack} />}
          <CompactText>
            <AppText
              role="heading"
              variant={isTab ? "title" : "header"}
              numberOfLines={2}
              style={styles.fill}
            >
              {title}
            </AppText>
            {headerActions}
          </CompactText>
        </View>
      )}
      <View style={[styles.fill, { paddingBottom: bottomInset }]}>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={SCROLL_CONTENT_STYLE}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && (
          <View style={[styles.footer, { borderTopColor: palette.divider }]}>
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    ...CONTENT_COLUMN,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: 64,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
  },
  stackHeader: { minHeight: 56, paddingLeft: SPACING.xs, gap: SPACING.xs },
  footer: {
    borderTopWidth: 1,
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
  },
});
