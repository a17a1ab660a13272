import { useQuery } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { Portal } from "react-native-paper";
import { useStore } from "zustand";
import { ConfirmationHost } from "@/components/shell/confirmation-host";
import { CrashScreen } from "@/components/shell/crash-screen";
import { NavigationTheme } from "@/components/shell/navigation-theme";
import { RootStack } from "@/components/shell/root-stack";
import { SheetBackground } from "@/components/shell/sheet-background";
import { ToastHost } from "@/components/shell/toast-host";
import { ICON_FONT } from "@/components/ui/icon";
import { AccountContext } from "@/hooks/use-account";
import { useLoadedCollections } from "@/hooks/use-loaded-collections";
import { usePendingWatchLink } from "@/hooks/use-pending-watch-link";
import { useRuntime } from "@/hooks/use-runtime";

export const ErrorBoundary = CrashScreen;

export default function RootLayout(): ReactNode {
  const { session } = useRuntime();
  const sessionState = useStore(session.store);
  const [isFontLoaded, fontError] = useFonts(ICON_FONT);
  const restoration = useQuery({
    queryKey: ["session"],
    queryFn: () => session.ensureRestored().then(() => true),
  });
  const isReady =
    sessionState.status !== "restoring" && (isFontLoaded || fontError !== null);
  useLoadedCollections(sessionState.account);
  usePendingWatchLink(isReady ? sessionState.status : "restoring");
  useEffect(() => {
    if (isReady || restoration.isError) hideSplashScreen();
  }, [isReady, restoration.isError]);

  if (restoration.isError) return <CrashScreen retry={restoration.refetch} />;
  if (!isReady) return null;
  return (
    <NavigationTheme>
      <StatusBar style="auto" />
      <AccountContext value={sessionState.account}>
        <Portal.Host>
          <SheetBackground>
            <RootStack {...sessionState} />
          </SheetBackground>
          <ConfirmationHost />
        </Portal.Host>
        <ToastHost />
      </AccountContext>
    </NavigationTheme>
  );
}
