import { router } from "expo-router";

/** A screen that a link or a reload opened has no history, so it goes to the first tab. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
