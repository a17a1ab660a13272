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
}

/** The layout of a tab whose sections are routes behind a segmented control. */
export function SectionLayout({
  title,
  sections,
}: SectionLayoutProps): ReactNode {
  const choices = Object.entries(sections).map(([value, label]) => ({
    value,
    label,
  }));
  return (
    <Screen kind="tab" title={title} isScrollable={false}>
      <Tabs
        screenOptions={{ headerShown: false, tabBarPosition: "top" }}
        tabBar={({ state, navigation }) => (
          <View style={styles.switcher}>
            <SegmentedControl
              label={title}
              choices={choices}
              value={state.routes[state.index].name}
              onChange={(name) => navigation.navigate(name)}
            />
          </View>
        )}
      />
    </Screen>
  );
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
  switcher: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.sm,
  },
});
