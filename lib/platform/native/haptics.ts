import * as Haptics from "expo-haptics";
import type { HapticPattern } from "../services";

const PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function playHaptic(pattern: HapticPattern): void {
  PLAYERS[pattern]().catch(console.warn);
}
