import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { InviteBar } from "@/components/live/invite-bar";
import { StorageGate } from "@/components/shell/storage-gate";
import { TAB_NAMES, TabBar } from "@/components/shell/tab-bar";
import { WorkoutBar } from "@/components/workout/workout-bar";
import { useReminderTaps } from "@/hooks/use-reminder-taps";

export default function TabsLayout(): ReactNode {
  useReminderTaps();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) =>
        route.name === "index" ? (
          children
        ) : (
          <StorageGate>{children}</StorageGate>
        )
      }
      tabBar={(props) => (
        <>
          <InviteBar />
          <WorkoutBar />
          <TabBar {...props} />
        </>
      )}
    >
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
