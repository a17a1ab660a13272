import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a phone's screen reader speak `text`. Only browsers announce the roles `alert` and `status` by themselves. */
export function Announcement({ text }: { text: string }): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return null;
}
