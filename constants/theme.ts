import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";
import {
  DARK_PALETTE,
  DARK_ROUTE_COLORS,
  LIGHT_PALETTE,
  LIGHT_ROUTE_COLORS,
  type Palette,
} from "./palette";

export interface AppTheme extends MD3Theme {
  palette: Palette;
  routeColors: string[];
}

function createTheme(
  base: MD3Theme,
  palette: Palette,
  inverse: Palette,
  routeColors: string[],
): AppTheme {
  const raised = palette.raisedSurface;
  const systemFonts = Object.entries(base.fonts).map(([name, font]) => [
    name,
    { ...font, fontFamily: "System", letterSpacing: 0 },
  ]);
  return {
    ...base,
    palette,
    routeColors,
    fonts: Object.fromEntries(systemFonts),
    colors: {
      primary: palette.accent,
      onPrimary: palette.onAccent,
      primaryContainer: palette.accentSurface,
      onPrimaryContainer: palette.accent,
      secondary: palette.accent,
      onSecondary: palette.onAccent,
      secondaryContainer: palette.accentSurface,
      onSecondaryContainer: palette.accent,
      tertiary: palette.warning,
      onTertiary: palette.onAccent,
      tertiaryContainer: palette.warningSurface,
      onTertiaryContainer: palette.warning,
      error: palette.error,
      onError: palette.onError,
      errorContainer: palette.errorSurface,
      onErrorContainer: palette.error,
      background: palette.background,
      onBackground: palette.text,
      surface: palette.surface,
      onSurface: palette.text,
      surfaceVariant: palette.insetSurface,
      onSurfaceVariant: palette.mutedText,
      surfaceDisabled: palette.insetSurface,
      onSurfaceDisabled: palette.mutedText,
      outline: palette.border,
      outlineVariant: palette.divider,
      inverseSurface: inverse.raisedSurface,
      inverseOnSurface: inverse.text,
      inversePrimary: inverse.accent,
      shadow: base.colors.shadow,
      scrim: palette.scrim,
      backdrop: palette.scrim,
      elevation: {
        level0: "transparent",
        level1: raised,
        level2: raised,
        level3: raised,
        level4: raised,
        level5: raised,
      },
    },
  };
}

export const LIGHT_THEME = createTheme(
  MD3LightTheme,
  LIGHT_PALETTE,
  DARK_PALETTE,
  LIGHT_ROUTE_COLORS,
);
export const DARK_THEME = createTheme(
  MD3DarkTheme,
  DARK_PALETTE,
  LIGHT_PALETTE,
  DARK_ROUTE_COLORS,
);
