import { QueryClientProvider } from "@tanstack/react-query";
import type { PropsWithChildren, ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { DARK_THEME, LIGHT_THEME } from "@/constants/theme";
import { RuntimeContext } from "@/hooks/use-runtime";
import { useSessionQueryClient } from "@/hooks/use-session-query-client";
import { i18n } from "@/lib/i18n/i18n";
import type { Runtime } from "@/lib/runtime";

export function AppProviders({
  runtime,
  children,
}: PropsWithChildren<{ runtime: Runtime }>): ReactNode {
  const theme = useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
  const queryClient = useSessionQueryClient(runtime);
  return (
    <GestureHandlerRootView
      style={{ flex: 1, backgroundColor: theme.palette.background }}
    >
      <RuntimeContext value={runtime}>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <PaperProvider theme={theme}>{children}</PaperProvider>
          </QueryClientProvider>
        </I18nextProvider>
      </RuntimeContext>
    </GestureHandlerRootView>
  );
}
