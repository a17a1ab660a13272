import { Tabs } from "expo-router/js-tabs";
import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Screen, SCROLL_CONTENT_STYLE } from "@/components/ui/screen";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { CONTENT_COLUMN, SPACING } from "@/constants/layout";

interface SectionLayoutProps {
  title: string;
  /** The label of each section, by the name of its route file. */
  sections: Record<string, string>;
  headerActions?: ReactNode;
}

/** The layout of a tab whose sections are routes behind a segmented control. */
export function SectionLayout({
  title,
  sections,
  headerActions,
}: SectionLayoutProps): ReactNode {
  const choices = Object.entries(sections).map(([value, label]) => ({
    value,
    label,
  }));
  return (
    <Screen
      kind="tab"
      title={title}
      headerActions={headerActions}
      isScrollable={false}
    >
      <Tabs
        screenOptions={{ headerShown: false, tabBarPosition: "top" }}
        tabBar={({ state, navigation }) => (
          <SectionToolbar>
            <SegmentedControl
              label={title}
              choices={choices}
              value={state.routes[state.index].name}
              onChange={(name) => navigation.navigate(name)}
            />
          </SectionToolbar>
        )}
      />
    </Screen>
  );
}

/** Holds controls that stay above a section's scrolling content. */
export function SectionToolbar({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.toolbar}>{children}</View>;
}

export function SectionScrollView({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={SCROLL_CONTENT_STYLE}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.xs,
  },
});
