import { reloadAppAsync } from "expo";
import { Platform } from "react-native";

let wasActivityDestroyed = false;

/**
 * The root component's effect. On Android, that component lives as long as the activity, whose
 * destruction makes expo-speech shut its engine down. Only a reload creates another engine,
 * and a reload needs an activity, so it happens at the next mount.
 */
export function restartSpeechEngineOnRemount(): () => void {
  if (wasActivityDestroyed)
    reloadAppAsync("Restart the speech engine").catch(console.warn);
  return () => {
    wasActivityDestroyed = Platform.OS === "android";
  };
}
