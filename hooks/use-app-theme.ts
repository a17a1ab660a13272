import { useTheme } from "react-native-paper";
import type { Palette } from "@/constants/palette";
import type { AppTheme } from "@/constants/theme";

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export function usePalette(): Palette {
  return useAppTheme().palette;
}
