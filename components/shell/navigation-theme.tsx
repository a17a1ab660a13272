import { DefaultTheme, ThemeProvider } from "expo-router";
import { useMemo, type PropsWithChildren, type ReactNode } from "react";
import { useAppTheme } from "@/hooks/use-app-theme";

export function NavigationTheme({ children }: PropsWithChildren): ReactNode {
  const { dark, palette } = useAppTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        primary: palette.accent,
        background: palette.background,
        card: palette.surface,
        text: palette.text,
        border: palette.border,
        notification: palette.error,
      },
    }),
    [dark, palette],
  );
  return <ThemeProvider value={theme}>{children}</ThemeProvider>;
}
