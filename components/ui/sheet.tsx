import {
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { Portal } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CONTENT_COLUMN, RADIUS, SPACING } from "@/constants/layout";
import { AccountContext } from "@/hooks/use-account";
import { usePalette } from "@/hooks/use-app-theme";
import { registerOpenSheet } from "@/lib/feedback/open-sheets";
import { Announcement } from "./announcement";
import { AppText } from "./app-text";
import { RoundButton } from "./round-button";

interface SheetProps {
  title: string;
  onClose(): void;
  /** Leaves the keyboard focus to an input among `children`. */
  hasAutoFocusInput?: boolean;
  /** Rendered in a portal, outside the navigator's context. */
  children: ReactNode;
}

/** A modal card at the bottom of the window. It is open while it is mounted. */
export function Sheet(props: SheetProps): ReactNode {
  // A portal unmounts one render after its owner, so its content keeps the owner's account through a sign-out.
  const account = useContext(AccountContext);
  // `KeyboardAvoidingView` ignores a keyboard that is already open, which would cover the sheet.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <AccountContext value={account}>
        <SheetContent {...props} />
      </AccountContext>
    </Portal>
  );
}

function SheetContent({
  title,
  onClose,
  hasAutoFocusInput,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const dialogRef = useRef<View>(null);

  useEffect(() => registerOpenSheet(), []);

  useEffect(() => {
    if (!hasAutoFocusInput) dialogRef.current?.focus();
  }, [hasAutoFocusInput]);

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        onClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onClose]);

  const browserProps = {
    onKeyUp: ({ key }: { key: string }) => key === "Escape" && onClose(),
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        { backgroundColor: palette.scrim, paddingTop: insets.top + SPACING.lg },
      ]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <View
        {...(Platform.OS === "web" && browserProps)}
        ref={dialogRef}
        role="dialog"
        aria-modal
        aria-label={title}
        tabIndex={-1}
        onAccessibilityEscape={onClose}
        style={[
          styles.card,
          {
            backgroundColor: palette.background,
            borderColor: palette.border,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        <Announcement text={title} />
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="section"
            numberOfLines={3}
            style={styles.title}
          >
            {title}
          </AppText>
          <RoundButton
            variant="plain"
            icon="close"
            label={t("common.close")}
            onPress={onClose}
          />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: "flex-end" },
  card: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    padding: SPACING.sm,
    paddingTop: SPACING.md,
    paddingLeft: SPACING.gutter,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, padding: SPACING.gutter, paddingTop: 0 },
});
